import { formatDay } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Avatar from "../../../components/primitives/Avatar";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import Text from "../../../components/primitives/Text";
import { getBlockerProps } from "../../../store/getBlockerProps";
import { useAccount } from "../../../store/hooks/useAccount";
import ReplySheet from "./ReplySheet";
import { useOpenReviewSheet } from "./ReviewSheetHost";

export default function ReplySection({ review }) {
  const { business, timeZone } = useAccount();
  const deleteOperation = useConfirmedOperation("deleteReviewReply");
  const openSheet = useOpenReviewSheet();
  const openReplySheet = () => openSheet({ component: ReplySheet, review });
  const { reply } = review;
  const { blocker } = deleteOperation;
  const logo = <Avatar square name={business.name} imageUrl={business.logoUrl} />;

  function deleteReply() {
    const dialog = {
      title: `Delete your reply to ${getFirstName(review.customerName)}?`,
      message: "It disappears from your public page. The review stays.",
      confirmLabel: "Delete reply",
      destructive: true,
    };
    deleteOperation.confirmAndExecute(
      dialog,
      { reviewId: review.id },
      { successMessage: "Reply deleted" },
    );
  }

  if (reply) {
    return (
      <Card>
        <ListRow
          padded={false}
          leading={logo}
          title="Your public reply"
          subtitle={`${reply.authorName} · ${formatDay(reply.repliedAt, timeZone)}`}
        />
        <Text selectable>{reply.text}</Text>
        {deleteOperation.error ? <OperationNotice operation={deleteOperation} /> : null}
        <ButtonRow>
          <Button
            variant="tonal"
            label="Edit reply"
            icon="create-outline"
            {...getBlockerProps(blocker)}
            onPress={openReplySheet}
          />
          <OperationButton
            operation={deleteOperation}
            variant="danger"
            label="Delete"
            onPress={deleteReply}
          />
        </ButtonRow>
      </Card>
    );
  }
  return (
    <Card padded={false}>
      <ListRow
        leading={logo}
        title="Reply publicly"
        titleTone={blocker ? "secondary" : "primary"}
        subtitle="Shown under this review on your page"
        chevron
        {...getBlockerProps(blocker)}
        onPress={openReplySheet}
      />
    </Card>
  );
}
