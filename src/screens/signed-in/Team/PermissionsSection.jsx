import { PERMISSION_NAMES, PERMISSIONS } from "sentby-functions/contracts/access.js";
import { findGrantDenial, findPermissionChangeDenial } from "sentby-functions/contracts/team.js";
import ListCard from "../../../components/composites/ListCard";
import Section from "../../../components/composites/Section";
import { useAccount } from "../../../store/hooks/useAccount";
import { GRANT_LIMIT_TEXT } from "./memberLabels";
import MemberSwitchRow from "./MemberSwitchRow";

export default function PermissionsSection({ title, member }) {
  const { membership: actor, hasPermission } = useAccount();
  const denial = findPermissionChangeDenial(actor, member);
  const ungrantableNames = PERMISSION_NAMES.filter(
    (name) => !member.permissions[name] && findGrantDenial(actor, { [name]: true }),
  );
  const isGrantLimited = hasPermission("manageTeam") && ungrantableNames.length > 0;

  return (
    <Section title={title} description={denial ?? (isGrantLimited ? GRANT_LIMIT_TEXT : null)}>
      <ListCard>
        {PERMISSION_NAMES.map((name) => (
          <MemberSwitchRow
            key={name}
            operationName="setMemberPermission"
            toInput={(isGranted) => ({ membershipId: member.id, permissionName: name, isGranted })}
            title={PERMISSIONS[name].label}
            subtitle={PERMISSIONS[name].description}
            value={member.permissions[name]}
            disabled={denial !== null || ungrantableNames.includes(name)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
