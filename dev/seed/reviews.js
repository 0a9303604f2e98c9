import { sortBy } from "es-toolkit";
import { hasPermission } from "sentby-functions/contracts/access.js";
import { COOLDOWN_DAYS } from "sentby-functions/contracts/reviewRequests.js";
import { addDuration } from "sentby-functions/core/time.js";
import { submitReview } from "sentby-functions/reviews/submitReview.js";
import { demoUsers } from "./logins.js";
import { seedReviewHistory } from "./reviewHistory.js";

const MINUTE_IN_DAYS = 1 / (24 * 60);
const ANSWER_DELAY_DAYS = 22 * MINUTE_IN_DAYS;

const PLUMBING_REVIEWS = [
  {
    name: "Tom Becker",
    daysAgo: 23,
    channel: "qr",
    stars: 5,
    text: "Kitchen drain runs like new, and they showed me what not to pour down it.",
    isApproved: true,
  },
  {
    name: "Maria Okafor",
    daysAgo: 32,
    channel: "sms",
    stars: 5,
    text: "The only plumber I call. Honest every time.",
    isApproved: true,
    replyText: "Thank you, Maria. See you in the spring.",
  },
  {
    name: "Sam Whitlock",
    daysAgo: 1.02,
    channel: "email",
    stars: 4,
    text: "Fair price and solid work. Arrived a little later than planned, but called ahead.",
  },
  {
    name: "Dana Reyes",
    daysAgo: 12 * MINUTE_IN_DAYS,
    channel: "sms",
    stars: 5,
    text: "Luis found the leak in ten minutes and left the kitchen cleaner than he found it.",
  },
];
const PLUMBING_REVIEW_COUNT = 126;

const APPLIANCE_REVIEWS = [
  {
    name: "Helen Strand",
    daysAgo: 95,
    channel: "email",
    stars: 5,
    text: "Had the part on the van, so the dryer was running again in half an hour.",
    isApproved: true,
  },
  { name: "Raj Mehta", daysAgo: 60, channel: "sms", stars: 4 },
  {
    name: "Carla Dunn",
    daysAgo: 32,
    channel: "qr",
    stars: 5,
    text: "Saved our fridge, and everything in it.",
    isApproved: true,
  },
];

/** Requests, posts and moderates each of `reviews` as the app and the review page do. */
async function postReviews({ backend, setDaysAgo }, { owner, sender, customers }, reviews) {
  for (const { name, daysAgo, channel, isApproved, replyText, ...fields } of reviews) {
    const customerId = customers.find((customer) => customer.name === name).id;
    setDaysAgo(daysAgo + ANSWER_DELAY_DAYS);
    const { url } = await sender.sendReviewRequest({ customerId, channel });
    setDaysAgo(daysAgo);
    const { review } = await submitReview(backend.services, url.split("/").pop(), fields);
    if (isApproved) await owner.approveReviewText({ reviewId: review.id });
    if (replyText) await owner.saveReviewReply({ reviewId: review.id, text: replyText });
  }
}

export async function seedReviews(context) {
  const { backend, getClient } = context;
  const listRecords = ({ businessId }, collectionName) =>
    backend.listDocuments(`businesses/${businessId}/${collectionName}`);
  // Older requests need no cooldown record.
  const endAt = addDuration(backend.clock.getNow(), { days: -COOLDOWN_DAYS - 2 });

  const owner = await getClient(demoUsers.owner);
  const sender = await getClient(demoUsers.fieldPro);
  const customers = sortBy(await listRecords(owner, "customers"), ["createdAt"]);
  await postReviews(context, { owner, sender, customers }, PLUMBING_REVIEWS);

  const memberships = await listRecords(owner, "memberships");
  await seedReviewHistory(backend, owner.businessId, {
    customers: customers.filter(
      ({ name, createdAt }) =>
        createdAt < endAt && !PLUMBING_REVIEWS.some((review) => review.name === name),
    ),
    members: memberships.filter((membership) => hasPermission(membership, "requestReviews")),
    reviewCount: PLUMBING_REVIEW_COUNT - PLUMBING_REVIEWS.length,
    endAt,
  });

  const applianceOwner = await getClient(demoUsers.owner, "Harbor Appliance Repair");
  await postReviews(
    context,
    {
      owner: applianceOwner,
      sender: applianceOwner,
      customers: await listRecords(applianceOwner, "customers"),
    },
    APPLIANCE_REVIEWS,
  );
}
