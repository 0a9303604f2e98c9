import { getPendingRequestsQuery } from "../Requests/queries";
import {
  getAwaitingReviewsQuery,
  getPublishedReviewsQuery,
  getReportedReviewsQuery,
} from "./queries";

/** The filters of the Published tab. Every value except "all" is a `textStatus`. */
export const PUBLISHED_FILTERS = [
  { value: "all", label: "All" },
  { value: "approved", label: "Text" },
  { value: "none", label: "No text" },
  { value: "hidden", label: "Hidden" },
];

export function getTabOptions(summary) {
  const { awaiting = 0, approved = 0, hidden = 0, none = 0 } = summary.textCounts ?? {};
  return [
    { value: "awaiting", label: "Awaiting approval", count: awaiting },
    { value: "published", label: "Published", count: approved + hidden + none },
    { value: "requests", label: "Requests pending", count: summary.pendingRequestCount },
    { value: "reported", label: "Reported", count: summary.reportedReviewCount },
  ];
}

export function getTabQuery(businessId, tab, publishedFilter) {
  switch (tab) {
    case "published":
      return getPublishedReviewsQuery(
        businessId,
        publishedFilter === "all" ? null : publishedFilter,
      );
    case "requests":
      return getPendingRequestsQuery(businessId);
    case "reported":
      return getReportedReviewsQuery(businessId);
    default:
      return getAwaitingReviewsQuery(businessId);
  }
}

export function getEmptyState(tab, publishedFilter, requestAction) {
  if (tab === "awaiting") {
    return {
      icon: "checkmark-done-outline",
      tone: "success",
      title: "Nothing to approve",
      message: "When a customer writes something, it waits here for you.",
      action: requestAction,
    };
  }
  if (tab === "requests") {
    return {
      icon: "paper-plane-outline",
      title: "No requests pending",
      message: "Requests wait here until the customer answers.",
      action: requestAction,
    };
  }
  if (tab === "reported") {
    return {
      icon: "flag-outline",
      title: "No reported reviews",
      message: "If a review breaks the rules, open it and tap the flag.",
    };
  }
  if (publishedFilter !== "all") {
    return {
      icon: "filter-outline",
      title: "No reviews like that",
      message: "Choose All to see every published review.",
    };
  }
  return {
    icon: "star-outline",
    title: "No published reviews yet",
    message: "Ask after your next job. It takes your customer two taps.",
    action: requestAction,
  };
}
