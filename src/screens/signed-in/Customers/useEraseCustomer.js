import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";

const EXECUTE_OPTIONS = { successMessage: "Personal data erased" };

/** The `eraseCustomer` operation with `erase()` and `confirmAndErase(customerName)`. */
export function useEraseCustomer(customerId) {
  const operation = useConfirmedOperation("eraseCustomer");

  function confirmAndErase(customerName) {
    const dialog = {
      title: `Erase ${customerName}’s data?`,
      message:
        "Their name, phone, email, review text, notes and links are deleted for good. Their stars stay in your average, and an opt-out stays in force.",
      confirmLabel: "Erase",
      destructive: true,
    };
    return operation.confirmAndExecute(dialog, { customerId }, EXECUTE_OPTIONS);
  }

  return {
    ...operation,
    erase: () => operation.execute({ customerId }, EXECUTE_OPTIONS),
    confirmAndErase,
  };
}
