import { getDocsFromServer } from "firebase/firestore";
import { useState } from "react";
import { normalizeEmail, normalizePhone } from "sentby-functions/contracts/contacts.js";
import { useServices } from "../../../services/ServicesContext";
import { applyTimeout } from "../../../store/callFunction";
import { buildFirestoreQuery, readSnapshot } from "../../../store/firestoreQueries";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useRequest } from "../../../store/hooks/useRequest";
import { getCustomersWithContactQuery } from "./queries";

const MAX_MATCHES_PER_CONTACT = 5;

/** Returns the `[fieldName, contact]` of each valid contact in `input` that `customer` lacks. */
function listNewContacts(input, customer, countryCode) {
  const contacts = {
    phone: normalizePhone(input.phone, countryCode),
    email: normalizeEmail(input.email),
  };
  return Object.entries(contacts).filter(
    ([fieldName, contact]) => contact && contact !== customer?.[fieldName],
  );
}

/**
 * Returns the operation that saves the customer form; `customer` is null for a new one. If a
 * contact is already on file, `execute` saves nothing and sets `conflict` instead:
 * `{ customers, saveSeparately(), chooseCustomer(customer), dismiss() }`.
 */
export function useSaveCustomer(customer) {
  const { firestore } = useServices().firebase;
  const { businessId, countryCode } = useAccount();
  const save = useOperation(customer ? "updateCustomer" : "createCustomer");
  const [conflict, setConflict] = useState(null);

  const lookup = useRequest(async (input) => {
    const snapshots = await applyTimeout(
      Promise.all(
        listNewContacts(input, customer, countryCode).map(([fieldName, contact]) => {
          const listQuery = getCustomersWithContactQuery(businessId, fieldName, contact);
          return getDocsFromServer(
            buildFirestoreQuery(firestore, listQuery, MAX_MATCHES_PER_CONTACT),
          );
        }),
      ),
    );
    const matches = snapshots.flatMap(({ docs }) => docs.map(readSnapshot));
    return [...new Map(matches.map((match) => [match.id, match])).values()];
  });

  async function execute(input, options) {
    const { result: customers } = await lookup.execute(input);
    if (!customers) return {};
    if (customers.length === 0) return save.execute(input, options);

    const dismiss = () => setConflict(null);
    setConflict({
      customers,
      dismiss,
      saveSeparately() {
        dismiss();
        save.execute(input, options);
      },
      chooseCustomer({ id }) {
        dismiss();
        options.onSuccess({ customerId: id });
      },
    });
    return {};
  }

  return {
    ...save,
    execute,
    conflict,
    isPending: lookup.isPending || save.isPending,
    // Retry would repeat only the lookup, whereas the submit button also saves.
    error: lookup.error ? { ...lookup.error, isRetryable: false } : save.error,
  };
}
