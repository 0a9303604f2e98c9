import Leads from "./index";
import { getPendingLeadsQuery } from "./queries";

export const leadRoutes = [
  {
    name: "Leads",
    component: Leads,
    areas: ["business"],
    getPrefetchQueries: ({ businessId }) => [getPendingLeadsQuery(businessId)],
    help: {
      title: "Friends your customers sent",
      steps: [
        "After leaving a review, a customer can create a personal link and send it to friends.",
        "A friend who asks to be contacted shows up here. Tap their number or email to reach them.",
        "Accept adds them as a customer and credits the person who sent them.",
        "Dismiss deletes the request, and tells nobody.",
      ],
    },
  },
];
