import { getContentPagePath, isUnpublished } from "sentby-functions/contracts/content.js";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Section from "../../../components/composites/Section";
import Badge from "../../../components/primitives/Badge";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import IconButton from "../../../components/primitives/IconButton";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDeviceAction } from "../../../store/hooks/useDeviceAction";
import ContentPreview from "./ContentPreview";
import HoldNotice from "./HoldNotice";
import { useContentActions } from "./mutations";
import { formatStatusLine } from "./statusLabels";

const STATUS_BADGES = {
  draft: { label: "Draft", tone: "neutral" },
  scheduled: { label: "Scheduled", tone: "primary" },
  live: { label: "Live", tone: "success" },
  ended: { label: "Ended", tone: "neutral" },
};

export default function ContentDetail({ content, onDeleted }) {
  const { config, sharing } = useServices();
  const { businessId, timeZone } = useAccount();
  const { publishOperation, deleteOperation, publishNow, editAction, deleteAction } =
    useContentActions(content, { onDeleted });
  const canPublish = isUnpublished(content);
  const shareAction = useDeviceAction(() =>
    sharing.shareUrl(`${config.pagesBaseUrl}${getContentPagePath(businessId, content)}`),
  );

  return (
    <>
      <Card>
        <ListRow
          padded={false}
          title={formatStatusLine(content, timeZone)}
          subtitle={content.authorName && `Written by ${content.authorName}`}
          trailing={<Badge {...STATUS_BADGES[content.status]} />}
        />
        {content.isHeld ? <HoldNotice /> : null}
        <OperationNotice
          hideOffline
          operations={canPublish ? [deleteOperation, publishOperation] : [deleteOperation]}
        />
        <OperationNotice operation={shareAction} />
        <ButtonRow>
          {canPublish ? (
            <OperationButton
              operation={publishOperation}
              icon="flash-outline"
              label="Publish now"
              onPress={publishNow}
            />
          ) : null}
          {content.status === "live" ? (
            <Button icon="share-outline" label="Share link" onPress={() => shareAction.execute()} />
          ) : null}
          <Button variant="tonal" {...editAction} />
          <IconButton variant="danger" loading={deleteOperation.isPending} {...deleteAction} />
        </ButtonRow>
      </Card>
      <Section title={content.status === "live" ? "What customers see" : "Preview"}>
        <ContentPreview content={content} />
      </Section>
    </>
  );
}
