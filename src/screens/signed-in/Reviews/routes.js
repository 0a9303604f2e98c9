import { getPendingRequestsQuery } from "../Requests/queries";
import Reviews from "./index";
import { getAwaitingReviewsQuery, getPublishedReviewsQuery } from "./queries";
import ReviewDetail from "./ReviewDetail";

export const reviewRoutes = [
  {
    name: "Reviews",
    component: Reviews,
    areas: ["business"],
    tab: {
      label: "Reviews",
      icon: "star",
      getBadgeCount: (summary, { hasPermission }) =>
        hasPermission("approveReviews") ? summary.textCounts?.awaiting : 0,
    },
    getPrefetchQueries: ({ businessId }) => [
      getAwaitingReviewsQuery(businessId),
      getPublishedReviewsQuery(businessId),
      getPendingRequestsQuery(businessId),
    ],
    help: {
      title: "Approving reviews",
      steps: [
        "Stars count toward your average right away. What a customer writes stays private until you tap Approve text.",
        "Hide text that has private details, is abusive or isn’t about your business. You’ll find it again under Published.",
        "Tap the flag to report a review that breaks the rules. It keeps showing until Sentby decides.",
        "Requests pending lists the customers who haven’t answered yet.",
        "The share button at the top has your page’s link and the code that puts reviews on your own website.",
      ],
    },
  },
  {
    name: "ReviewDetail",
    component: ReviewDetail,
    areas: ["business"],
    help: {
      title: "Making the most of a review",
      steps: [
        "Approve text puts the words on your public page. Hiding them later keeps the stars.",
        "Tap Reply publicly to thank the customer or to give your side. You can edit or delete a reply.",
        "Once the text is approved, Share turns it into a picture with your logo.",
        "Tap the flag if the review breaks the rules.",
      ],
    },
  },
];
