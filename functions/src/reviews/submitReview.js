import { z } from "zod";
import { createOptionalTextSchema, personNameSchema } from "../contracts/fields.js";
import { MAX_REFERRER_TEXT_LENGTH } from "../contracts/referrals.js";
import { reviewShape } from "../contracts/reviews.js";
import { createKeyedHash, createToken } from "../core/crypto.js";
import { parseInput } from "../core/input.js";
import { findRecord } from "../core/records.js";
import { createNotFoundRefusal, createRefusal } from "../core/refusals.js";
import { runTransaction } from "../core/transactions.js";
import { createCustomerRecord, resolveCustomer } from "../customers/customerRecords.js";
import { recordReferralAnswer } from "../referrals/recordReferralAnswer.js";
import { completeRequest, resolveReviewLink } from "../requests/reviewLinks.js";
import { createReview } from "./createReview.js";

// Each rendering of the form has a random submission key, and the review stores its hash. Only the
// browser that posted knows the key, while the link's token is also known to the business.

const formSchema = z.object({
  ...reviewShape,
  stars: z.preprocess(
    (value) => (typeof value === "string" ? Number(value) : value),
    reviewShape.stars,
  ),
  referrerText: createOptionalTextSchema({ maxLength: MAX_REFERRER_TEXT_LENGTH }),
  submissionKey: z.string().length(22).catch(createToken),
});

const newCustomerSchema = z.object({ customerName: personNameSchema });

function hashSubmissionKey({ services }, submissionKey) {
  return createKeyedHash(services, "reviewSubmission", submissionKey);
}

async function findSubmittedReview(scope, request, submissionKey) {
  if (typeof submissionKey !== "string") return null;
  const review = await findRecord(scope, "reviews", request.id);
  return review?.submissionKeyHash === hashSubmissionKey(scope, submissionKey) ? review : null;
}

/** Returns `{ business, review }` if the review of `token` was posted with `submissionKey`, or null. */
export async function findPostedReview(scope, token, submissionKey) {
  const link = await resolveReviewLink(scope, token);
  if (link?.state !== "used") return null;
  const { business, request } = link;
  const review = await findSubmittedReview({ ...scope, business }, request, submissionKey);
  return review && { business, review };
}

/** Returns false if the customer has already answered. That refusal must not discard the review. */
async function tryRecordReferralAnswer(scope, answer) {
  try {
    await recordReferralAnswer(scope, answer);
    return true;
  } catch (error) {
    if (error.details?.reason === "referral_already_answered") return false;
    throw error;
  }
}

/** A request keeps a merged customer's id until that customer's copies have been rewritten. */
async function requireReviewer(scope, request) {
  const customer = await resolveCustomer(scope, request.customerId);
  if (customer.erased) throw createNotFoundRefusal("This review link no longer works.");
  return customer;
}

async function storeSubmission(scope, request, fields) {
  const { stars, text, referrerText, submissionKey } = parseInput(formSchema, fields);
  const customer = request.customerId
    ? await requireReviewer(scope, request)
    : createCustomerRecord(scope, { name: parseInput(newCustomerSchema, fields).customerName });
  await completeRequest(scope, request, customer);
  const review = createReview(scope, {
    id: request.id,
    customer,
    stars,
    text,
    request,
    submissionKeyHash: hashSubmissionKey(scope, submissionKey),
  });
  const isReferralRejected =
    referrerText !== null && !(await tryRecordReferralAnswer(scope, { customer, referrerText }));
  return { review, submissionKey, isReferralRejected };
}

/**
 * Consumes the review link `token` with the form `fields` (`stars`, `text`, `referrerText`,
 * `customerName`, `submissionKey`). Returns `{ link, review, submissionKey, isReferralRejected }`.
 * Repeating a submission with its key, as a double tap or a reload does, returns the stored review.
 */
export function submitReview(services, token, fields) {
  return runTransaction({ services }, async (transactionScope) => {
    const link = await resolveReviewLink(transactionScope, token);
    if (!link) throw createNotFoundRefusal("This review link doesn’t exist.");
    const scope = { ...transactionScope, business: link.business };
    if (link.state === "open")
      return { link, ...(await storeSubmission(scope, link.request, fields)) };

    const { submissionKey } = fields;
    const review = await findSubmittedReview(scope, link.request, submissionKey);
    if (!review) throw createRefusal(`link_${link.state}`, "This review link no longer works.");
    return { link, review, submissionKey, isReferralRejected: false };
  });
}
