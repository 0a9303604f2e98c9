import Customer from "./Customer";
import CustomerForm from "./CustomerForm";
import Customers from "./index";
import MergeCustomer from "./MergeCustomer";
import { getCustomersByNameQuery } from "./queries";

export const customerRoutes = [
  {
    name: "Customers",
    component: Customers,
    areas: ["business"],
    getPrefetchQueries: ({ businessId }) => [getCustomersByNameQuery(businessId)],
    help: {
      title: "Finding a customer",
      steps: [
        "Search by the start of a first or last name, a few digits of a phone number, or an email.",
        "Tap a customer to see their referrals, reviews and saved deals.",
        "The ••• button imports a list, or asks several customers for a review at once.",
      ],
    },
  },
  {
    name: "Customer",
    component: Customer,
    areas: ["business"],
    help: {
      title: "A customer’s page",
      steps: [
        "Tap the phone number to call, the bubble to text, or the email to write.",
        "Thank-you note sends a message from your own phone and keeps it here for your team.",
        "The ••• button edits their details. Owners can also merge a duplicate or erase personal data.",
      ],
    },
  },
  {
    name: "MergeCustomer",
    component: MergeCustomer,
    areas: ["business"],
    help: {
      title: "Merging a duplicate",
      steps: [
        "Pick the other record of the same person, then choose whose name and contacts stay.",
        "Reviews, referrals, deals and notes from both records are kept.",
        "Their first answer to “Who sent you?” and any opt-out stay. A merge can’t be undone.",
      ],
    },
  },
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
