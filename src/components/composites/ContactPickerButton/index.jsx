import { useState } from "react";
import { useServices } from "../../../services/ServicesContext";
import Button from "../../primitives/Button";
import Stack from "../../primitives/Stack";
import EmptyState from "../EmptyState";
import Sheet from "../Sheet";

const TITLES = {
  undetermined: "Pick from your contacts",
  denied: "Contacts access is off",
  failed: "We couldn’t open your contacts",
};

/**
 * Opens the phone's contact picker and passes `{ name, phones, emails }` to `onPick`. It explains
 * the permission before the system asks for it, and always offers `onEnterManually` instead.
 */
export default function ContactPickerButton({ onPick, onEnterManually, ...buttonProps }) {
  const { contacts, links } = useServices();
  const [sheetStatus, setSheetStatus] = useState(null);
  const closeSheet = () => setSheetStatus(null);

  async function pickContact(statusPromise) {
    try {
      const status = await statusPromise;
      if (status !== "granted") return setSheetStatus(status);
      closeSheet();
      const contact = await contacts.pickContact();
      if (contact) onPick(contact);
    } catch {
      setSheetStatus("failed");
    }
  }

  function enterManually() {
    closeSheet();
    onEnterManually();
  }

  function openSettings() {
    closeSheet();
    links.openSettings();
  }

  const isExplaining = sheetStatus === "undetermined";
  const footer = (
    <Stack gap="sm">
      {isExplaining ? (
        <Button label="Continue" onPress={() => pickContact(contacts.requestPermission())} />
      ) : null}
      <Button
        variant={isExplaining ? "text" : "primary"}
        label="Type it instead"
        onPress={enterManually}
      />
      {sheetStatus === "denied" ? (
        <Button variant="text" label="Open Settings" onPress={openSettings} />
      ) : null}
    </Stack>
  );

  return (
    <>
      <Button
        variant="tonal"
        icon="book-outline"
        label="From contacts"
        onPress={() => pickContact(contacts.getPermissionStatus())}
        {...buttonProps}
      />
      <Sheet
        visible={sheetStatus !== null}
        onClose={closeSheet}
        title="From contacts"
        footer={footer}
      >
        <EmptyState
          bare
          icon="book-outline"
          tone={isExplaining ? "primary" : "warning"}
          title={TITLES[sheetStatus]}
          message={
            isExplaining
              ? "Your phone will ask for access next. Sentby reads only the person you pick, and never uploads your address book."
              : "You can type the details instead."
          }
        />
      </Sheet>
    </>
  );
}
