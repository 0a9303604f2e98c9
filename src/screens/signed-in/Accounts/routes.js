import AccountPicker from ".";

export const accountRoutes = [
  {
    name: "AccountPicker",
    component: AccountPicker,
    areas: ["picker"],
    isInitial: true,
    help: {
      title: "Choosing an account",
      steps: [
        "Tap a business to open it, or Create business to set up your own.",
        "Invitations show here for 7 days. Missing one? Sign in with the email or number it was sent to.",
        "Sentby remembers your choice. To switch later, tap the account name at the top of any screen.",
      ],
    },
  },
];
