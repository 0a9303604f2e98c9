/** How the app names each result of `getContactType`. */
export const CONTACT_TYPES = {
  email: { label: "Email", addLabel: "Add email", icon: "mail-outline" },
  phone: { label: "Mobile number", addLabel: "Add mobile number", icon: "call-outline" },
};
