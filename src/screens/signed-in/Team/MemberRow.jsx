import { isOwner } from "sentby-functions/contracts/access.js";
import { ROLE_LABELS } from "sentby-functions/contracts/team.js";
import ListRow from "../../../components/composites/ListRow";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import { useAccount } from "../../../store/hooks/useAccount";
import { describePermissions, getMemberName } from "./memberLabels";

export default function MemberRow({ row: member, selected, onSelect }) {
  const { userId, countryCode } = useAccount();
  const name = getMemberName(member, countryCode);
  return (
    <ListRow
      chevron
      leading={<Avatar name={name} />}
      title={member.id === userId ? `${name} (you)` : name}
      subtitle={describePermissions(member)}
      trailing={isOwner(member) ? <Badge label={ROLE_LABELS.owner} tone="primary" /> : null}
      selected={selected}
      onPress={() => onSelect(member.id)}
    />
  );
}
