import Subscription from ".";

export const subscriptionRoutes = [
  {
    name: "Subscription",
    component: Subscription,
    areas: ["business"],
    help: {
      title: "Your subscription",
      steps: [
        "An owner starts, changes or cancels the plan on the billing page. The status here updates by itself.",
        "Without an active plan or trial, you can’t request reviews, publish or invite people.",
        "You can always read everything, approve reviews and confirm deals. Links you already sent keep working.",
      ],
    },
  },
];
