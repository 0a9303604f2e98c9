import { useState } from "react";
import { getContactType } from "sentby-functions/contracts/contacts.js";
import ActionSheet from "../../../components/composites/ActionSheet";
import ContactPickerButton from "../../../components/composites/ContactPickerButton";
import { CONTACT_ICONS } from "./memberLabels";

/** Fills the form's `contact` from the address book, and asks which one if a person has several. */
export default function ContactChooser({ form }) {
  const [person, setPerson] = useState(null);

  function setContact(contact) {
    form.setValue("contact", contact, { shouldDirty: true, shouldValidate: true });
  }

  function handlePick({ name, phones, emails }) {
    const contacts = [...new Set([...phones, ...emails])];
    if (contacts.length > 1) setPerson({ name, contacts });
    else if (contacts.length === 1) setContact(contacts[0]);
    else form.setError("contact", { message: "That contact has no number or email. Type one." });
  }

  const actions = (person?.contacts ?? []).map((contact) => ({
    label: contact,
    icon: CONTACT_ICONS[getContactType(contact)],
    onPress: () => setContact(contact),
  }));

  return (
    <>
      <ContactPickerButton onPick={handlePick} onEnterManually={() => form.setFocus("contact")} />
      <ActionSheet
        visible={person !== null}
        title="Send the invitation to"
        subtitle={person?.name}
        actions={actions}
        onClose={() => setPerson(null)}
      />
    </>
  );
}
