import {
  capitalizeText,
  formatDateTime,
  formatDay,
} from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { HIDE_REASON_LABELS } from "sentby-functions/contracts/reviews.js";

const TEXT_STATUS_BADGES = {
  awaiting: { label: "Awaiting approval", tone: "warning" },
  approved: { label: "Published", tone: "success" },
  hidden: { label: "Text hidden", tone: "neutral" },
  none: { label: "Stars only", tone: "neutral" },
};
const REPORTED_BADGE = { label: "Reported", tone: "error" };

/** Returns the Badge props for the most important state of `review`. */
export function getReviewBadge(review) {
  return review.reported ? REPORTED_BADGE : TEXT_STATUS_BADGES[review.textStatus];
}

/** "Today, 2:02 PM", "Yesterday" or "May 26, 2026" */
export function formatPostedAt({ createdAt }, timeZone) {
  const dayText = formatDay(createdAt, timeZone);
  return capitalizeText(dayText === "today" ? formatDateTime(createdAt, timeZone) : dayText);
}

/** Says which parts of `review` the public page shows. */
export function describeVisibility({ customerName, textStatus, hideReason }) {
  const firstName = getFirstName(customerName);
  switch (textStatus) {
    case "awaiting":
      return `${firstName}’s stars are already public. The text stays private until you approve it.`;
    case "approved":
      return "The stars and the text are on your public page.";
    case "hidden":
      return `The stars are public. The text is hidden: ${HIDE_REASON_LABELS[hideReason].toLowerCase()}.`;
    default:
      return "This review has no text. Its stars count toward your average.";
  }
}

/** Returns RadioList options for a map of reasons to labels. */
export function toReasonOptions(labelsByReason) {
  return Object.entries(labelsByReason).map(([value, label]) => ({ value, label }));
}
