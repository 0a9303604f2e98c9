import CustomerForm from "./CustomerForm";

export const customerRoutes = [
  {
    name: "CustomerForm",
    component: CustomerForm,
    areas: ["business"],
    help: {
      title: "Adding and editing a customer",
      steps: [
        "Only the name is required. Type or paste a number or email any way you like.",
        "If the number or email is already on file, pick that customer or add a separate person.",
        "A new name also updates their reviews and referrals.",
      ],
    },
  },
];
