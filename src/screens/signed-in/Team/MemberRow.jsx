import { isOwner } from "sentby-functions/contracts/access.js";
import { ROLE_LABELS } from "sentby-functions/contracts/team.js";
import ListRow from "../../../components/composites/ListRow";
import StatusLine from "../../../components/composites/StatusLine";
import Avatar from "../../../components/primitives/Avatar";
import { useAccount } from "../../../store/hooks/useAccount";
import { describePermissions, getMemberName } from "./memberLabels";

const OWNER_BADGE = { label: ROLE_LABELS.owner, tone: "primary" };

export default function MemberRow({ row: member, selected, onSelect }) {
  const { userId, countryCode } = useAccount();
  const name = getMemberName(member, countryCode);
  return (
    <ListRow
      chevron
      leading={<Avatar name={name} />}
      title={member.id === userId ? `${name} (you)` : name}
      subtitle={
        <StatusLine
          badge={isOwner(member) ? OWNER_BADGE : undefined}
          caption={describePermissions(member)}
        />
      }
      selected={selected}
      onPress={() => onSelect(member.id)}
    />
  );
}
