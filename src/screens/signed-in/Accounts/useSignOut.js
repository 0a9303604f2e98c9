import { signOut } from "firebase/auth";
import { useSelector } from "react-redux";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useServices } from "../../../services/ServicesContext";

/** Returns a function that confirms and signs out. `useConnectionSync` then wipes saved data. */
export function useSignOut() {
  const { auth } = useServices().firebase;
  const confirm = useConfirm();
  const unsentReportCount = useSelector(({ reportQueue }) => reportQueue.length);

  return async function confirmSignOut() {
    const unsentReportWarning =
      unsentReportCount > 0
        ? ` ${formatCount(unsentReportCount, "unsent problem report")} will be lost.`
        : "";
    const isConfirmed = await confirm({
      title: "Sign out?",
      message: `Everything saved for offline use is removed from this device.${unsentReportWarning}`,
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (isConfirmed) await signOut(auth);
  };
}
