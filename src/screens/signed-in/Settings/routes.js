import Settings from ".";
import AddContact from "./AddContact";

export const settingsRoutes = [
  {
    name: "Settings",
    component: Settings,
    areas: ["business", "personal"],
    help: {
      title: "Your settings",
      steps: [
        "These settings are yours, in every business that you’re part of. Tap your name to change it.",
        "Add both an email and a mobile number, so you can still sign in if you lose one.",
        "Signing out removes your saved lists from this device. They come back when you sign in.",
      ],
    },
  },
  {
    name: "AddContact",
    component: AddContact,
    areas: ["business", "personal"],
    help: {
      title: "Adding a way to sign in",
      steps: [
        "Enter the email or mobile number, then the six-digit code that we send to it.",
        "Each email or number belongs to one account. If yours signs in to another, delete that account first.",
      ],
    },
  },
];
