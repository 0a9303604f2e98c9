import {
  COOLDOWN_DAYS,
  MAX_BULK_CUSTOMER_COUNT,
  MAX_DAILY_MESSAGE_COUNT,
  REQUEST_LIFETIME_DAYS,
} from "sentby-functions/contracts/reviewRequests.js";
import { getRecentCustomersQuery } from "../Customers/queries";
import BulkRequest from "./BulkRequest";
import RequestReview from "./index";
import QrRequest from "./QrRequest";
import RequestMessage from "./RequestMessage";

export const requestRoutes = [
  {
    name: "RequestReview",
    component: RequestReview,
    areas: ["business"],
    getPrefetchQueries: ({ businessId }) => [getRecentCustomersQuery(businessId)],
    help: {
      title: "Asking for a review",
      steps: [
        "Pick a recent customer, search for one, or add someone new.",
        "Tap Text or Email to send them a link, or QR if they’re with you.",
        `A link works for ${REQUEST_LIFETIME_DAYS} days. You can text or email each customer once every ${COOLDOWN_DAYS} days.`,
        "Wrong number? Cancel the request in Reviews, under Requests pending, then correct it and ask again.",
      ],
    },
  },
  {
    name: "QrRequest",
    component: QrRequest,
    areas: ["business"],
    help: {
      title: "Getting a review by QR code",
      steps: [
        "Hold your phone out and ask the customer to point their camera at the code.",
        "This screen tells you when they scan it and when their review is in.",
        `You can close it once they’ve scanned. They have ${REQUEST_LIFETIME_DAYS} days to finish.`,
        "Each code works for one review, so show a new one to the next customer.",
      ],
    },
  },
  {
    name: "BulkRequest",
    component: BulkRequest,
    areas: ["business"],
    help: {
      title: "Asking several customers",
      steps: [
        `Pick up to ${MAX_BULK_CUSTOMER_COUNT} customers. Searching keeps the ones you’ve picked.`,
        "Each one gets their own message and link.",
        "Anyone who opted out or was asked recently is skipped, and you’ll see who.",
        `Your business can send ${MAX_DAILY_MESSAGE_COUNT} texts and emails a day.`,
      ],
    },
  },
  {
    name: "RequestMessage",
    component: RequestMessage,
    areas: ["business"],
    help: {
      title: "Writing your request message",
      steps: [
        "Your whole team sends this message, by text and by email.",
        "Tap First name or Business name to have it filled in for each customer.",
        "Name your business, so people know who a text is from.",
        "Ask for an honest review, and don’t offer anything in return.",
      ],
    },
  },
];
