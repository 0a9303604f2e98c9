import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";

export default function HoldNotice() {
  const { hasActiveSubscription } = useAccount();
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      message={
        hasActiveSubscription
          ? "On hold since your subscription lapsed. It stays here until you publish it."
          : "On hold until your subscription is active."
      }
    />
  );
}
