import { isActiveMember } from "../contracts/access.js";
import { createRefusal } from "../core/refusals.js";
import { getContactStateReference, loadContactStates } from "../customers/contactStates.js";
import { createReview } from "../reviews/createReview.js";
import { linkConsumer } from "./linkConsumer.js";

/** Marks the user's contacts, which outlive an erased customer, a removed review and the account. */
async function consumeUnrequestedReview(scope) {
  const contactStates = await loadContactStates(scope, scope.user);
  if (contactStates.some((state) => state.hasUnrequestedReview)) {
    throw createRefusal("already_reviewed", `You’ve already reviewed ${scope.business.name}.`);
  }
  for (const { contact } of contactStates) {
    const reference = getContactStateReference(scope, contact);
    scope.transaction.set(reference, { hasUnrequestedReview: true }, { merge: true });
  }
}

export async function leaveReview(scope) {
  if (isActiveMember(scope.membership)) {
    throw createRefusal("own_business", "You can’t review a business whose team you’re on.");
  }
  const [customer] = await Promise.all([linkConsumer(scope), consumeUnrequestedReview(scope)]);
  const { stars, text } = scope.input;
  const review = createReview(scope, { customer, stars, text });
  return { reviewId: review.id };
}
