import { GrpcStatus } from "firebase-admin/firestore";
import { logger } from "firebase-functions";
import { getContactType } from "../contracts/contacts.js";
import { buildInvitationMessage, renderInvitationText } from "../contracts/team.js";
import { getCollection } from "../core/records.js";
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

/** Sends the message of a committed `invitation` and stores the outcome as its `deliveryStatus`. */
export async function deliverInvitation(services, business, invitation) {
  let deliveryStatus = "sent";
  try {
    await sendMessage(services, business, invitation);
  } catch (error) {
    // The error's message is left out, because an SMTP reply can quote the recipient.
    logger.warn(`Invitation send failed: membershipId=${invitation.id} errorCode=${error.code}`);
    deliveryStatus = "failed";
  }
  // No total counts this field, so the write needs no transaction.
  const reference = getCollection({ services, business }, "memberships").doc(invitation.id);
  await reference.update({ deliveryStatus }).catch((error) => {
    // The invitation can be accepted or revoked while its message is being sent.
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });
}
