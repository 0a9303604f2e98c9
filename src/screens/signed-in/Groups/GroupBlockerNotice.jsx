import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";

/** Says once, above a list, why the action of every GroupCard is disabled. */
export default function GroupBlockerNotice() {
  if (useAccount().isOwner) return null;
  return (
    <Notice
      tone="neutral"
      icon="lock-closed-outline"
      message="Only an owner can join or leave a group."
    />
  );
}
