import { getMembershipStatus, INVITATION_LIFETIME_DAYS } from "sentby-functions/contracts/team.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import ListCard from "../../../components/composites/ListCard";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import InvitationRow from "./InvitationRow";
import { getMemberName } from "./memberLabels";
import { useTextDraft } from "./mutations";
import PermissionsSection from "./PermissionsSection";

const DELIVERY_NOTICES = {
  failed: {
    tone: "error",
    message: "We couldn’t send this invitation. Resend it, or revoke it if it’s misspelled.",
  },
  own_phone: {
    tone: "warning",
    message:
      "Sentby can’t send texts right now, so this goes from your own phone. They can’t get a sign-in code by text either: if they’re new to Sentby, invite their email.",
  },
};

function isPending(invitation) {
  return getMembershipStatus(invitation, Date.now()) === "invited";
}

export default function InvitationDetail({ invitation, onRevoked }) {
  const { countryCode } = useAccount();
  const resendOperation = useOperation("resendInvitation");
  const revokeOperation = useConfirmedOperation("revokeInvitation");
  const composeTextDraft = useTextDraft();
  const deliveryNotice = isPending(invitation) && DELIVERY_NOTICES[invitation.deliveryStatus];
  const revokeVerb = isPending(invitation) ? "Revoke" : "Delete";
  const input = { membershipId: invitation.id };

  function resendInvitation() {
    const successMessage = `Invitation renewed for ${INVITATION_LIFETIME_DAYS} days`;
    resendOperation.execute(input, { successMessage, onSuccess: composeTextDraft });
  }

  function revokeInvitation() {
    const dialog = {
      title: `${revokeVerb} this invitation?`,
      message: `${getMemberName(invitation, countryCode)} will need a new invitation to join.`,
      confirmLabel: revokeVerb,
      destructive: true,
    };
    revokeOperation.confirmAndExecute(dialog, input, {
      successMessage: "Invitation removed",
      onSuccess: onRevoked,
    });
  }

  return (
    <>
      <ListCard>
        <InvitationRow row={invitation} />
      </ListCard>
      {deliveryNotice ? <Notice {...deliveryNotice} /> : null}
      <OperationNotice hideOffline operation={resendOperation} />
      <OperationButton
        operation={resendOperation}
        icon="paper-plane-outline"
        label="Resend invitation"
        onPress={resendInvitation}
      />
      <PermissionsSection title="What they can do once they join" member={invitation} />
      {revokeOperation.error ? <OperationNotice operation={revokeOperation} /> : null}
      <OperationButton
        operation={revokeOperation}
        variant="danger"
        label={`${revokeVerb} invitation`}
        onPress={revokeInvitation}
      />
    </>
  );
}
