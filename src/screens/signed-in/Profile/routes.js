import BusinessProfile from ".";
import EditProfile from "./EditProfile";
import OpeningHours from "./OpeningHours";

export const profileRoutes = [
  {
    name: "BusinessProfile",
    component: BusinessProfile,
    areas: ["business"],
    help: {
      title: "Your business profile",
      steps: [
        "This is what customers see on your public page. Tap View page to check it, or Share page to send the link.",
        "Owners can tap Edit profile or Edit hours. Changes show on the page right away.",
        "Add your Google review link, and everyone who reviews you is invited to post on Google too.",
      ],
    },
  },
  {
    name: "EditProfile",
    component: EditProfile,
    areas: ["business"],
    help: {
      title: "Editing your profile",
      steps: [
        "Change what you need, then tap Save. Empty an optional field to take it off your page.",
        "A square picture makes the best logo.",
        "Choosing a new town also sets your time zone. You can change the time zone at the bottom.",
      ],
    },
  },
  {
    name: "OpeningHours",
    component: OpeningHours,
    areas: ["business"],
    help: {
      title: "Setting your hours",
      steps: [
        "Turn a day off to show it as closed. Tap a day to change its times.",
        "Closed for lunch? End the morning, then tap Add hours for the afternoon.",
        "Open past midnight? Choose the closing time, such as 2:00 AM, and it counts as the next day.",
        "Tap Copy to give other days the same hours.",
      ],
    },
  },
];
