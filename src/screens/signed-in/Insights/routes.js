import Insights from ".";
import { getMonthlyTotalsQuery } from "./queries";

export const insightRoutes = [
  {
    name: "Insights",
    component: Insights,
    areas: ["business"],
    getPrefetchQueries: (account) => [getMonthlyTotalsQuery(account)],
    help: {
      title: "Reading your insights",
      steps: [
        "The figures at the top count everything since you joined. The charts cover the last 3, 6 or 12 months.",
        "The last month in each chart is this one, so it’s still growing.",
        "Review requests shows how many people opened and answered a text, an email or a QR code, so you can see which works best.",
        "A referral counts in the month that the customer told you who sent them.",
      ],
    },
  },
];
