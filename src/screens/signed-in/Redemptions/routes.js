import Redemptions from "./index";
import { getRedemptionsQuery } from "./queries";
import RedemptionHistory from "./RedemptionHistory";
import ScanCode from "./ScanCode";

export const redemptionRoutes = [
  {
    name: "Redemptions",
    component: Redemptions,
    areas: ["business"],
    getPrefetchQueries: ({ businessId }) => [getRedemptionsQuery(businessId, "pending")],
    help: {
      title: "Confirming a deal",
      steps: [
        "A customer who gets one of your deals has a six-character code and a QR code.",
        "Find them in the list, type their code, or tap Scan.",
        "Tap Confirm when you give them the deal. Only confirmed codes count toward its limit.",
        "Each customer can use a deal once. If it has ended or run out, edit the deal or decline the code.",
      ],
    },
  },
  {
    name: "RedemptionHistory",
    component: RedemptionHistory,
    areas: ["business"],
    help: {
      title: "Past redemptions",
      steps: [
        "Confirmed lists who used which deal, and who on your team confirmed it.",
        "Declined lists codes that were turned down, or whose deal was deleted first.",
        "Tap a row to open the customer’s page.",
      ],
    },
  },
  {
    name: "ScanCode",
    component: ScanCode,
    areas: ["business"],
    help: {
      title: "Scanning a customer’s code",
      steps: [
        "Ask the customer to open their deal, and hold its QR code inside the frame.",
        "Check the name and the terms, then tap Confirm.",
        "If it won’t scan, type the six characters under the QR code instead.",
      ],
    },
  },
];
