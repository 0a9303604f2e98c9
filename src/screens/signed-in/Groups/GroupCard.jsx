import { getGroupPagePath } from "sentby-functions/contracts/groups.js";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import StatusLine from "../../../components/composites/StatusLine";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useOpenPage } from "../../../utils/useOpenPage";
import { useGroupAction } from "./mutations";

const STATUS_BADGES = {
  member: { label: "Member", tone: "success" },
  requested: { label: "Requested", tone: "warning" },
};

/** `status` is that of the business's group membership, or undefined without one. */
export default function GroupCard({ groupId, name, subtitle, description, status }) {
  const { config } = useServices();
  const { operation, ...buttonProps } = useGroupAction({ groupId, name, status });
  const openPage = useOpenPage();

  return (
    <Card>
      <ListRow
        padded={false}
        leading={<IconTile icon="business-outline" size={48} />}
        title={name}
        subtitle={<StatusLine badge={STATUS_BADGES[status]} caption={subtitle} />}
      />
      {description ? <Text tone="secondary">{description}</Text> : null}
      {operation.error ? <OperationNotice operation={operation} /> : null}
      <ButtonRow equal>
        <Button
          variant="tonal"
          label="View page"
          aria-label={`View page, ${name}`}
          onPress={() => openPage(`${config.pagesBaseUrl}${getGroupPagePath(groupId)}`)}
        />
        <OperationButton
          operation={operation}
          aria-label={`${buttonProps.label}, ${name}`}
          {...buttonProps}
        />
      </ButtonRow>
    </Card>
  );
}
