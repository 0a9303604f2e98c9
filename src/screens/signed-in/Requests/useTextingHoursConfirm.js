import { formatTime } from "sentby-functions/contracts/formatting.js";
import { isWithinTextingHours } from "sentby-functions/contracts/reviewRequests.js";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useAccount } from "../../../store/hooks/useAccount";

/** Returns `confirmSendTime(channel)`, which asks before a text outside the texting hours. */
export function useTextingHoursConfirm() {
  const confirm = useConfirm();
  const { timeZone } = useAccount();

  return async function confirmSendTime(channel) {
    const now = Date.now();
    if (channel !== "sms" || isWithinTextingHours(now, timeZone)) return true;
    return confirm({
      title: `Text at ${formatTime(now, timeZone)}?`,
      message:
        "Texts are best sent between 8\u00A0AM and 9\u00A0PM, and some places limit business texts to those hours.",
      confirmLabel: "Text anyway",
      cancelLabel: "Not now",
    });
  };
}
