import { logger } from "firebase-functions";
import { isOwner } from "../contracts/access.js";
import { getDocuments, queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { renderEmail } from "../mail/renderEmail.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { getUserReference } from "../users/userRecords.js";

/** Returns `{ user, membership }` for each member who may approve reviews. */
export async function listReviewRecipients(scope) {
  const memberships = await queryDocuments(
    scope,
    getCollection(scope, "memberships")
      .where("status", "==", "active")
      .where("permissions.approveReviews", "==", true),
  );
  const userReferences = memberships.map(({ userId }) => getUserReference(scope, userId));
  const users = await getDocuments(scope, userReferences);
  return users
    .map((user, index) => ({ user, membership: memberships[index] }))
    .filter(({ user }) => user);
}

function describeNextStep(review) {
  return review.text
    ? "The stars are already public. The text is waiting for your approval."
    : "It already counts toward your average.";
}

// The notification has no customer name, because erasing a customer does not reach inboxes.
function sendPush({ services, business }, review, user) {
  return services.pushService.send(user.id, {
    id: `review-${business.id}-${review.id}`,
    kind: "review",
    title: `New ${review.stars}-star review`,
    body: describeNextStep(review),
    businessId: business.id,
    businessName: business.name,
    refId: review.id,
    createdAt: review.createdAt,
  });
}

function sendEmail({ services, business }, review, user) {
  return services.mailer.send({
    to: user.email,
    subject: `New ${review.stars}-star review for ${business.name}`,
    ...renderEmail({
      senderName: business.name,
      logoUrl: business.logoUrl,
      heading: `${review.customerName} left a ${review.stars}-star review`,
      paragraphs: [review.text && `“${review.text}”`, describeNextStep(review)].filter(Boolean),
      footerLines: ["To stop these emails, open Notifications in the Sentby app’s settings."],
      footerLink: { label: "See your public page", url: getPageUrl(services, `/b/${business.id}`) },
    }),
  });
}

/** Never rejects, so that one failed send does not prevent the others. */
async function sendToRecipients(scope, review, recipients, sendMessage) {
  function logFailure(error) {
    const ids = `businessId=${scope.business.id} reviewId=${review.id}`;
    // An SMTP error's message can quote the recipient's address.
    logger.error(`Review notification failed: ${ids} errorCode=${error.code ?? error.name}`);
  }
  await Promise.all(
    recipients.map(({ user }) => sendMessage(scope, review, user).catch(logFailure)),
  );
}

export function sendReviewPushes(scope, review, recipients) {
  const pushRecipients = recipients.filter(({ user }) => user.notificationSettings.newReviewPush);
  return sendToRecipients(scope, review, pushRecipients, sendPush);
}

export function sendReviewEmails(scope, review, recipients) {
  const emailRecipients = recipients.filter(
    ({ user, membership }) =>
      isOwner(membership) && user.email && user.notificationSettings.newReviewEmail,
  );
  return sendToRecipients(scope, review, emailRecipients, sendEmail);
}
