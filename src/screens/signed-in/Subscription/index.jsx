import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import LegalLinks from "../../../components/composites/LegalLinks";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { showSnackbar } from "../../../store/overlaySlice";
import PlanCard from "./PlanCard";
import PlanFeatures from "./PlanFeatures";
import { STATUS_DETAILS } from "./statusDetails";
import { useBilling } from "./useBilling";

export default function Subscription({ navigation }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { hasActiveSubscription, isOwner } = useAccount();
  const { status, isUnreachable, request } = useBilling();
  const [isAwaitingPayment, setIsAwaitingPayment] = useState(false);
  const statusDetails = STATUS_DETAILS[status];

  // Returns to Home after setup, or to the locked action that led here.
  useEffect(() => {
    if (!isAwaitingPayment || !hasActiveSubscription) return;
    haptics.notifySuccess();
    dispatch(showSnackbar("You’re all set. Everything is unlocked."));
    navigation.goBack();
  }, [isAwaitingPayment, hasActiveSubscription, haptics, dispatch, navigation]);

  function openBillingPage() {
    setIsAwaitingPayment(!hasActiveSubscription);
    request.execute({ methodName: statusDetails.methodName });
  }

  const footer = (
    <Stack gap="sm">
      <OperationNotice operation={request} />
      <OperationButton
        operation={request}
        variant={hasActiveSubscription ? "tonal" : "primary"}
        label={statusDetails.actionLabel}
        onPress={openBillingPage}
      />
      {status === "none" && isOwner ? (
        <Button variant="text" label="Not now" onPress={() => navigation.goBack()} />
      ) : null}
    </Stack>
  );

  return (
    <Screen title="Subscription" width="form" footer={footer}>
      {isUnreachable && !request.error ? (
        <Notice tone="warning" message="We can’t reach billing. This is your last known status." />
      ) : null}
      <PlanCard statusDetails={statusDetails} />
      <PlanFeatures />
      <LegalLinks />
    </Screen>
  );
}
