import PersonalHome from "./index";
import NotificationSettings from "./NotificationSettings";

export const personalRoutes = [
  {
    name: "PersonalHome",
    component: PersonalHome,
    areas: ["personal"],
    isInitial: true,
    help: {
      title: "Your personal account",
      steps: [
        "This is you as a customer. Tap a notification to open what it’s about.",
        "Choose what you hear about in Notification settings.",
        "Tap Personal at the top to switch to a business. You stay signed in.",
      ],
    },
  },
  {
    name: "NotificationSettings",
    component: NotificationSettings,
    areas: ["business", "personal"],
    help: {
      title: "Choosing your notifications",
      steps: [
        "These settings are yours alone and save as you change them. No business can override them.",
        "Turn off a type, such as Tips, to stop hearing about it from everyone you follow.",
        "Turn off a business to mute it and keep following it, or unfollow it with the button beside it.",
      ],
    },
  },
];
