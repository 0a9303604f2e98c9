import Groups from ".";
import FindGroups from "./FindGroups";

export const groupRoutes = [
  {
    name: "Groups",
    component: Groups,
    areas: ["business"],
    help: {
      title: "Chambers and business groups",
      steps: [
        "A group’s page and its followers show your business with your latest deals and posts.",
        "A request says Requested until it’s decided. If it’s declined, it leaves this list.",
        "Only an owner can join or leave a group.",
      ],
    },
  },
  {
    name: "FindGroups",
    component: FindGroups,
    areas: ["business"],
    help: {
      title: "Finding a group",
      steps: [
        "The search starts at your service area. Tap it to use your location or type a town.",
        "View page shows who’s already in a group. Request to join asks to add you.",
        "Is your chamber missing? Tell us its name with Report a problem.",
      ],
    },
  },
];
