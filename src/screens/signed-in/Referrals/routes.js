import Referrals from "./index";
import MatchAnswer from "./MatchAnswer";
import { getAnswersQuery, getTopReferrersQuery } from "./queries";
import RecordAnswer from "./RecordAnswer";
import ReferrerAnswers from "./ReferrerAnswers";
import Referrers from "./Referrers";

export const referralRoutes = [
  {
    name: "Referrals",
    component: Referrals,
    areas: ["business"],
    tab: { label: "Referrals", icon: "people" },
    getPrefetchQueries: ({ businessId }) => [
      getTopReferrersQuery(businessId, "recent"),
      getTopReferrersQuery(businessId, "allTime"),
      getAnswersQuery(businessId),
    ],
    help: {
      title: "Who sends you business",
      steps: [
        "Each customer is asked “Who sent you?” once, on their review page. If they tell you in person, tap Record an answer.",
        "The chart ranks your referrers. In a tie, the more recent referral comes first.",
        "“Not thanked” means no thank-you note since their latest referral. Tap Thank to send one.",
        "An answer in quotes is as the customer typed it. Tap Match to count it toward a customer.",
      ],
    },
  },
  {
    name: "Referrers",
    component: Referrers,
    areas: ["business"],
    help: {
      title: "Your full ranking",
      steps: [
        "Everyone who sent you a customer is listed, most referrals first.",
        "Tap a customer to thank them, or a typed answer to see who gave it.",
      ],
    },
  },
  {
    name: "ReferrerAnswers",
    component: ReferrerAnswers,
    areas: ["business"],
    help: {
      title: "Who they sent",
      steps: [
        "These customers all gave the same answer, newest first. Tap one to open their page.",
        "If a typed answer means one of your customers, tap Match to a customer.",
      ],
    },
  },
  {
    name: "RecordAnswer",
    component: RecordAnswer,
    areas: ["business"],
    help: {
      title: "Recording an answer",
      steps: [
        "Choose the customer who told you how they found you.",
        "Pick who sent them, or type their answer, such as “hardware store”.",
        "Each customer answers once, so their review page won’t ask again.",
      ],
    },
  },
  {
    name: "MatchAnswer",
    component: MatchAnswer,
    areas: ["business"],
    help: {
      title: "Matching an answer",
      steps: [
        "Pick the customer that the answer means. Likely names come first.",
        "If others typed the same words, you can match them all at once.",
        "To undo a match, open the page of the customer who answered and tap the pencil.",
      ],
    },
  },
];
