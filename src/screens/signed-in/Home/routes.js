import Home from "./index";

export const homeRoutes = [
  {
    name: "Home",
    component: Home,
    areas: ["business"],
    tab: { label: "Home", icon: "home" },
    help: {
      title: "Your day at a glance",
      steps: [
        "After a job, tap Request review to text or email a link, or Show QR if the customer is with you.",
        "Needs you lists what is waiting for you. Tap a row to deal with it.",
        "Recent updates shows new reviews, referrals and redeemed deals as they happen.",
        "Tap the figures at the top to see them month by month.",
      ],
    },
  },
];
