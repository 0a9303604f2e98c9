import { REPORT_REASON_LABELS } from "sentby-functions/contracts/reviews.js";
import {
  keepReportedReview,
  listReportedReviews,
  removeReportedReview,
} from "sentby-functions/reviews/reportDecisions.js";
import { createIdArgument, createLimitOption } from "./arguments.js";
import { addBusinessNames } from "./businessNames.js";
import { printList } from "./output.js";

async function printReportedReviews(services, { limit }) {
  const reviews = await addBusinessNames(services, await listReportedReviews(services, { limit }));
  const fieldSets = reviews.map((review) => ({
    businessId: review.businessId,
    reviewId: review.id,
    business: review.businessName,
    reportedAt: review.reportedAt,
    reason: REPORT_REASON_LABELS[review.reportReason],
    details: review.reportDetails,
    customer: review.customerName,
    stars: review.stars,
    text: review.text,
  }));
  printList(fieldSets, "No reported reviews.");
}

async function keepReview(services, businessId, reviewId) {
  await keepReportedReview(services, { businessId, reviewId });
  console.log(`Kept reviewId=${reviewId} and closed its report.`);
}

async function removeReview(services, businessId, reviewId) {
  await removeReportedReview(services, { businessId, reviewId });
  console.log(`Removed reviewId=${reviewId}.`);
}

export function addReviewCommands(program, createAction) {
  const reviews = program.command("reviews").description("list and decide reported reviews");
  reviews
    .command("list")
    .description("list reported reviews, oldest report first")
    .addOption(createLimitOption())
    .action(createAction(printReportedReviews));
  reviews
    .command("keep")
    .description("close the report and leave the review up")
    .addArgument(createIdArgument("businessId"))
    .addArgument(createIdArgument("reviewId"))
    .action(createAction(keepReview));
  reviews
    .command("remove")
    .description("delete the review permanently and correct the average")
    .addArgument(createIdArgument("businessId"))
    .addArgument(createIdArgument("reviewId"))
    .action(createAction(removeReview));
}
