// The legacy picker returns the contact's fields. `Contact.presentPicker()` returns only an id,
// which iOS cannot resolve when the user has granted limited access.
import {
  getPermissionsAsync,
  presentContactPickerAsync,
  requestPermissionsAsync,
} from "expo-contacts/legacy";

import { createPermissionMethods } from "./createPermissionMethods";

export const contacts = {
  ...createPermissionMethods(getPermissionsAsync, requestPermissionsAsync),

  async pickContact() {
    const contact = await presentContactPickerAsync();
    if (!contact) return null;
    const personName = [contact.firstName, contact.lastName].filter(Boolean).join(" ");
    return {
      name: personName || contact.name || contact.company || "",
      phones: (contact.phoneNumbers ?? []).map(({ number }) => number).filter(Boolean),
      emails: (contact.emails ?? []).map(({ email }) => email).filter(Boolean),
    };
  },
};
