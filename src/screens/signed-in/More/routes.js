import More from "./index";

export const moreRoutes = [
  {
    name: "More",
    component: More,
    areas: ["business"],
    tab: { label: "More", icon: "grid" },
    help: {
      title: "Everything else",
      steps: [
        "Customers holds everyone you’ve served, and Redemptions is where you confirm a deal.",
        "Team, Groups and Business profile decide what your public page shows.",
        "To change business or go to your personal account, tap the name under the title.",
      ],
    },
  },
];
