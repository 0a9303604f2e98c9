import { formatMonth } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { findMemberChangeDenial, ROLE_LABELS } from "sentby-functions/contracts/team.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import OperationNotice from "../../../components/composites/OperationNotice";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import Card from "../../../components/primitives/Card";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useLayout } from "../../../utils/useLayout";
import LeaveTeamButton from "./LeaveTeamButton";
import MemberActions from "./MemberActions";
import { getMemberName } from "./memberLabels";
import MemberSwitchRow from "./MemberSwitchRow";
import PermissionsSection from "./PermissionsSection";

export default function MemberDetail({ member, onRemoved }) {
  const { membership: actor, countryCode, timeZone, hasPermission } = useAccount();
  const { blocker } = useOperation("setMemberPermission");
  const { isNarrow } = useLayout();
  const denial = findMemberChangeDenial(actor, member);
  const isSelf = member.id === actor.id;
  const name = getMemberName(member, countryCode);
  const shortName = isSelf ? "you" : getFirstName(member.displayName) || name;
  const joinedMonth = formatMonth(member.joinedAt, timeZone);

  return (
    <>
      <Card>
        <ListRow
          padded={false}
          leading={<Avatar name={name} size={52} />}
          title={name}
          subtitle={`${ROLE_LABELS[member.role]} · joined ${joinedMonth}`}
          trailing={isNarrow ? null : <Badge label="Active" tone="success" />}
        />
      </Card>
      {/* On the user's own page, the permissions section says why its switches are disabled. */}
      {isSelf ? null : <OperationNotice hideOffline operation={{ blocker }} />}
      {denial && !blocker ? (
        <Notice tone="neutral" icon="lock-closed-outline" message={denial} />
      ) : null}
      <PermissionsSection title={`What ${shortName} can do`} member={member} />
      <ListCard>
        <MemberSwitchRow
          operationName="setMemberListed"
          toInput={(listed) => ({ membershipId: member.id, listed })}
          title="Show on page"
          subtitle={
            isSelf && !hasPermission("manageTeam")
              ? "Ask an owner to change this"
              : `Customers see ${shortName} on your page`
          }
          value={member.listed}
          disabled={denial !== null}
        />
      </ListCard>
      {isSelf ? <LeaveTeamButton /> : null}
      {!isSelf && !denial && hasPermission("manageTeam") ? (
        <MemberActions member={member} name={name} onRemoved={onRemoved} />
      ) : null}
    </>
  );
}
