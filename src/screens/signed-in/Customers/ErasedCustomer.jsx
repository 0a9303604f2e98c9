import EmptyState from "../../../components/composites/EmptyState";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";

export default function ErasedCustomer({ customer, erasure }) {
  if (!customer.rewriteStartedAt) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        tone="success"
        title="This customer’s data was erased"
        message="Their stars and referrals still count, without their name."
      />
    );
  }
  return (
    <EmptyState
      icon="hourglass-outline"
      tone="warning"
      title="Erasing this customer’s data"
      message="Their name may still show in a few places. This finishes by itself within minutes."
    >
      <OperationNotice operation={erasure} />
      <OperationButton
        operation={erasure}
        variant="tonal"
        label="Finish now"
        onPress={erasure.erase}
      />
    </EmptyState>
  );
}
