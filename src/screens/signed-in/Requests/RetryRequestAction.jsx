import { useDispatch } from "react-redux";
import OperationNotice from "../../../components/composites/OperationNotice";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import { showSnackbar } from "../../../store/overlaySlice";
import { useSendRequest } from "./mutations";
import { useCustomer } from "./useCustomer";

/** Sends the failed `request` again, to the contact that its customer has now. `children` follow Retry. */
export default function RetryRequestAction({ request, children }) {
  const dispatch = useDispatch();
  const customer = useCustomer(request.customerId);
  const { sendRequest, activeChannel, blocker, operations } = useSendRequest({
    // The new request replaces this row before the composer opens, so a notice here would not show.
    onComposerError: ({ message }) => dispatch(showSnackbar(message)),
  });
  return (
    <>
      {/* The list says once that the permission is missing. */}
      {blocker?.reason === "permission_denied" ? null : (
        <OperationNotice hideOffline operations={operations} />
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          icon="refresh"
          label="Retry"
          aria-label={`Retry request to ${request.customerName}`}
          loading={activeChannel !== null}
          disabled={!customer || Boolean(blocker)}
          hint={blocker?.message}
          onPress={() =>
            sendRequest({
              customer,
              channel: request.channel,
              fromOwnPhone: request.isFromOwnPhone,
            })
          }
        />
        {children}
      </ButtonRow>
    </>
  );
}
