import { logger } from "firebase-functions";
import { getDocuments, queryDocuments } from "../core/documents.js";
import { renderEmail } from "../mail/renderEmail.js";
import { buildOwnerQuery } from "../team/owners.js";
import { getUserReference } from "../users/userRecords.js";

async function getOwnerUsers(scope) {
  const memberships = await queryDocuments(scope, buildOwnerQuery(scope));
  const references = memberships.map(({ userId }) => getUserReference(scope, userId));
  return (await getDocuments(scope, references)).filter(Boolean);
}

/** Tells every owner, after the commit, that `content` was not published. */
export async function notifyOwnersOfHold(scope, content) {
  const { services, business, transaction } = scope;
  const owners = await getOwnerUsers(scope);
  const title = `“${content.title}” is on hold`;
  const body = `It didn’t go live because the subscription for ${business.name} isn’t active. Restart the subscription, then open Posts and tap Publish now.`;
  const notification = {
    id: `content-held-${content.id}`,
    kind: "content_held",
    title,
    body,
    businessId: business.id,
    businessName: business.name,
    refId: content.id,
  };
  const footerLines = [`You get this email because you’re an owner of ${business.name}.`];
  const parts = renderEmail({
    logoUrl: business.logoUrl,
    heading: title,
    paragraphs: [body],
    footerLines,
  });
  const email = { subject: title, ...parts };

  transaction.afterCommit(async () => {
    const sends = owners.flatMap((owner) => [
      services.pushService.send(owner.id, notification),
      owner.email && services.mailer.send({ ...email, to: owner.email }),
    ]);
    // The hold is stored and Home shows it, so a failed notice does not fail the job.
    for (const { status, reason } of await Promise.allSettled(sends)) {
      if (status !== "rejected") continue;
      // The error's message is left out, because an SMTP reply can quote the recipient.
      logger.error(`Hold notice failed: contentId=${content.id} errorCode=${reason.code}`);
    }
  });
}
