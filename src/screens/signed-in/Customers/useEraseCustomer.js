import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useOperation } from "../../../store/hooks/useOperation";

/** The `eraseCustomer` operation with `erase()` and `confirmAndErase(customerName)`. */
export function useEraseCustomer(customerId) {
  const operation = useOperation("eraseCustomer");
  const confirm = useConfirm();
  const erase = () => operation.execute({ customerId }, { successMessage: "Personal data erased" });

  async function confirmAndErase(customerName) {
    const isConfirmed = await confirm({
      title: `Erase ${customerName}’s data?`,
      message:
        "Their name, phone, email, review text, notes and links are deleted for good. Their stars stay in your average, and an opt-out stays in force.",
      confirmLabel: "Erase",
      destructive: true,
    });
    if (isConfirmed) await erase();
  }

  return { ...operation, erase, confirmAndErase };
}
