import OperationButton from "../../../components/composites/OperationButton";
import { CHANNEL_ICONS } from "./requestLabels";

/** Sends to `customers` on `channel`. `bulkSend` is a `useBulkSend` result. */
export default function BulkSendButton({ bulkSend, customers, channel, ...buttonProps }) {
  const { operation, sendRequests, activeChannel } = bulkSend;
  return (
    <OperationButton
      operation={operation}
      icon={CHANNEL_ICONS[channel]}
      loading={activeChannel === channel}
      disabled={operation.isPending}
      onPress={() => sendRequests(customers, channel)}
      {...buttonProps}
    />
  );
}
