import { GrpcStatus } from "firebase-admin/firestore";
import { logger } from "firebase-functions";
import { getContactType } from "../contracts/contacts.js";
import { buildInvitationMessage, renderInvitationText } from "../contracts/team.js";
import { findRecord, getCollection, updateRecord } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { renderEmail } from "../mail/renderEmail.js";

function sendMessage({ mailer, smsSender }, business, invitation) {
  const to = invitation.inviteContact;
  if (getContactType(to) === "phone") {
    return smsSender.send({ to, body: renderInvitationText(business, invitation) });
  }
  const { heading, instruction } = buildInvitationMessage(business, invitation);
  const parts = renderEmail({
    logoUrl: business.logoUrl,
    heading,
    paragraphs: [instruction],
    footerLines: ["If you weren’t expecting this invitation, you can ignore this email."],
  });
  return mailer.send({ to, subject: heading, ...parts });
}

/** Any message that reached the contact counts, so this needs no read of the invitation. */
async function markSent(scope, invitation) {
  const reference = getCollection(scope, "memberships").doc(invitation.id);
  await reference.update({ deliveryStatus: "sent" }).catch((error) => {
    // The invitation can be accepted or revoked while its message is being sent.
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });
}

/** Leaves a later invitation to the same contact, which has the same id, as it is. */
async function markFailed(scope, invitation) {
  const storedInvitation = await findRecord(scope, "memberships", invitation.id);
  if (Number(storedInvitation?.invitedAt) !== Number(invitation.invitedAt)) return;
  updateRecord(scope, "memberships", storedInvitation, { deliveryStatus: "failed" });
}

/** Sends the message of a committed `invitation` and stores the outcome as its `deliveryStatus`. */
export async function deliverInvitation(services, business, invitation) {
  const scope = { services, business };
  try {
    await sendMessage(services, business, invitation);
  } catch (error) {
    // The error's message is left out, because an SMTP reply can quote the recipient.
    logger.warn(`Invitation send failed: businessId=${business.id} errorCode=${error.code}`);
    await runTransaction(scope, (failureScope) => markFailed(failureScope, invitation));
    return;
  }
  await markSent(scope, invitation);
}
