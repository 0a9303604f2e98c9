import DeleteAccount from "./DeleteAccount";
import DeleteBusiness from "./DeleteBusiness";

export const deletionRoutes = [
  {
    name: "DeleteAccount",
    component: DeleteAccount,
    areas: ["business", "personal"],
    help: {
      title: "Deleting your account",
      steps: [
        "If you’re a business’s only owner, first open a member in Team and make them an owner, or delete the business.",
        "Businesses keep their own records. To have yours erased, ask the business.",
        "Signing in again with the same email or number starts a new, empty account.",
      ],
    },
  },
  {
    name: "DeleteBusiness",
    component: DeleteBusiness,
    areas: ["business"],
    help: {
      title: "Deleting a business",
      steps: [
        "Cancel the plan in Subscription first. Deleting the business doesn’t stop the payments.",
        "Export anything you want to keep. Nothing can be restored afterward.",
        "To hand the business over instead, make someone an owner in Team, then leave.",
      ],
    },
  },
];
