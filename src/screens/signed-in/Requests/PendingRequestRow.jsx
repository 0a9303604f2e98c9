import { useNavigation } from "@react-navigation/native";
import { formatDay } from "sentby-functions/contracts/formatting.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import ListRow from "../../../components/composites/ListRow";
import OperationNotice from "../../../components/composites/OperationNotice";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import Button from "../../../components/primitives/Button";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import Link from "../../../components/primitives/Link";
import Row from "../../../components/primitives/Row";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import ConfirmSendAction from "./ConfirmSendAction";
import {
  CHANNEL_ICONS,
  describeRequest,
  getRequestBadge,
  isAwaitingConfirmation,
} from "./requestLabels";
import RetryRequestAction from "./RetryRequestAction";

function getCancelConsequence({ channel, status }) {
  if (status === "failed") return "It leaves this list and won’t be sent.";
  if (channel === "qr") return "The code they scanned stops working.";
  return "Its link stops working. If it went to a wrong number or address, correct that and ask again.";
}

export default function PendingRequestRow({ row: request }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const cancelOperation = useConfirmedOperation("cancelReviewRequest");
  const { customerId, customerName, status } = request;
  const recipientName = customerName ?? "a QR code customer";

  function cancelRequest() {
    const dialog = {
      title: `Cancel the request to ${recipientName}?`,
      message: getCancelConsequence(request),
      confirmLabel: "Cancel request",
      cancelLabel: "Keep it",
      destructive: true,
    };
    cancelOperation.confirmAndExecute(
      dialog,
      { requestId: request.id },
      { successMessage: "Request canceled" },
    );
  }

  function renderActions() {
    const cancelProps = {
      label: cancelOperation.isPending ? "Canceling…" : "Cancel",
      "aria-label": `Cancel request to ${recipientName}`,
      disabled: cancelOperation.isPending || Boolean(cancelOperation.blocker),
      hint: cancelOperation.blocker?.message,
      onPress: cancelRequest,
    };
    if (status === "failed") {
      return (
        <RetryRequestAction request={request}>
          <Button variant="text" {...cancelProps} />
        </RetryRequestAction>
      );
    }
    if (isAwaitingConfirmation(request)) return <ConfirmSendAction request={request} />;
    return (
      <Row wrap justify="space-between">
        <Text variant="caption" tone="secondary">
          Link expires {formatDay(request.expiresAt, timeZone)}
        </Text>
        <Link {...cancelProps} />
      </Row>
    );
  }

  return (
    <Card gap="sm">
      <ListRow
        padded={false}
        leading={
          customerId ? <Avatar name={customerName} /> : <IconTile round icon={CHANNEL_ICONS.qr} />
        }
        title={customerName ?? "QR code customer"}
        subtitle={describeRequest(request, timeZone)}
        trailing={<Badge {...getRequestBadge(request)} />}
        onPress={customerId ? () => navigation.navigate("Customer", { customerId }) : undefined}
      />
      {renderActions()}
      {cancelOperation.error ? <OperationNotice operation={cancelOperation} /> : null}
    </Card>
  );
}
