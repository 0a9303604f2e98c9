import { isUnpublished } from "sentby-functions/contracts/content.js";
import { CONTENT_TYPE_TILES } from "sentby-functions/contracts/contentLabels.js";
import ActionSheet from "../../../components/composites/ActionSheet";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import IconButton from "../../../components/primitives/IconButton";
import IconTile from "../../../components/primitives/IconTile";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import HoldNotice from "./HoldNotice";
import { useContentActions } from "./mutations";
import { formatStatusLine, formatTypeLine } from "./statusLabels";
import { createStyles } from "./styles";

export default function ContentCard({ row: content, selected, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = useAccount();
  const { isNarrow } = useLayout();
  const menu = useDisclosure();
  const { publishOperation, deleteOperation, publishNow, editAction, deleteAction } =
    useContentActions(content);
  // The list says once why actions are disabled, so a card shows only its own refusal.
  const failedOperation = [deleteOperation, publishOperation].find(({ error }) => error);

  return (
    <Card padded={false} selected={selected}>
      <ListRow
        leading={<IconTile size={isNarrow ? 36 : 52} {...CONTENT_TYPE_TILES[content.type]} />}
        overline={formatTypeLine(content, timeZone)}
        title={content.title}
        subtitle={formatStatusLine(content, timeZone)}
        onPress={() => onSelect(content.id)}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={`More actions for ${content.title}`}
            loading={deleteOperation.isPending}
            onPress={menu.open}
          />
        }
      />
      {isUnpublished(content) || failedOperation ? (
        <Stack gap="sm" style={styles.cardActions}>
          {content.isHeld ? <HoldNotice /> : null}
          {failedOperation ? <OperationNotice operation={failedOperation} /> : null}
          {isUnpublished(content) ? (
            <ButtonRow>
              <OperationButton
                operation={publishOperation}
                variant="tonal"
                icon="flash-outline"
                label="Publish now"
                onPress={publishNow}
              />
              <Button variant="tonal" {...editAction} />
            </ButtonRow>
          ) : null}
        </Stack>
      ) : null}
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        title={content.title}
        subtitle={editAction.hint}
        actions={[
          { ...editAction, icon: "create-outline" },
          { ...deleteAction, destructive: true },
        ]}
      />
    </Card>
  );
}
