import { getContactType } from "sentby-functions/contracts/contacts.js";
import ListRow from "../../../components/composites/ListRow";
import StatusLine from "../../../components/composites/StatusLine";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { CONTACT_ICONS, describeInvitation, getMemberName } from "./memberLabels";

/** Without `onSelect` it is the heading of the invitation's detail. */
export default function InvitationRow({ row: invitation, selectedId, onSelect }) {
  const { countryCode, timeZone } = useAccount();
  return (
    <ListRow
      leading={<IconTile round icon={CONTACT_ICONS[getContactType(invitation.inviteContact)]} />}
      title={getMemberName(invitation, countryCode)}
      subtitle={<StatusLine {...describeInvitation(invitation, timeZone)} />}
      chevron={Boolean(onSelect)}
      selected={invitation.id === selectedId}
      onPress={onSelect && (() => onSelect(invitation.id))}
    />
  );
}
