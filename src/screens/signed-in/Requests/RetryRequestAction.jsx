import OperationNotice from "../../../components/composites/OperationNotice";
import Button from "../../../components/primitives/Button";
import { useSendRequest } from "./mutations";
import { useCustomer } from "./useCustomer";

/** Sends the failed `request` again, to the contact that its customer has now. */
export default function RetryRequestAction({ request }) {
  const customer = useCustomer(request.customerId);
  const { sendRequest, activeChannel, blocker, operations } = useSendRequest();
  return (
    <>
      <OperationNotice hideOffline operations={operations} />
      <Button
        variant="tonal"
        icon="refresh"
        label="Retry"
        aria-label={`Retry request to ${request.customerName}`}
        loading={activeChannel !== null}
        disabled={!customer || Boolean(blocker)}
        hint={blocker?.message}
        onPress={() =>
          sendRequest({ customer, channel: request.channel, fromOwnPhone: request.isFromOwnPhone })
        }
      />
    </>
  );
}
