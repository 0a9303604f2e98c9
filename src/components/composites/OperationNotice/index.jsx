import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { useAccount } from "../../../store/hooks/useAccount";
import { spacing } from "../../../utils/theme";
import Notice from "../../primitives/Notice";

const BLOCKER_STYLES = {
  offline: { tone: "warning", icon: "cloud-offline-outline" },
  permission_denied: { tone: "neutral", icon: "lock-closed-outline" },
  subscription_inactive: { tone: "warning", icon: "lock-closed-outline" },
};

const INSET_STYLE = { marginHorizontal: spacing.lg, marginBottom: spacing.md };

/** Says why an action is disabled or was refused. Renders nothing when neither applies. */
export default function OperationNotice({
  operation,
  operations = [operation],
  hideOffline = false,
  hiddenFieldNames = [],
  inset = false,
}) {
  const navigation = useContext(NavigationContext);
  const { isOwner } = useAccount();
  const style = inset && INSET_STYLE;

  function getSubscriptionAction({ reason }) {
    if (reason !== "subscription_inactive" || !isOwner || !navigation) return undefined;
    return { label: "View subscription", onPress: () => navigation.navigate("Subscription") };
  }

  const blocker = operations
    .map((candidate) => candidate.blocker)
    .find((candidate) => candidate && !(hideOffline && candidate.reason === "offline"));
  if (blocker) {
    return (
      <Notice
        {...BLOCKER_STYLES[blocker.reason]}
        message={blocker.message}
        action={getSubscriptionAction(blocker)}
        style={style}
      />
    );
  }

  const failedOperation = operations.find(
    ({ error }) => error && !hiddenFieldNames.includes(error.fieldName),
  );
  if (!failedOperation) return null;

  const { error, retry } = failedOperation;
  const canRetry = error.isRetryable && !failedOperation.blocker;
  const action = canRetry
    ? { label: "Retry", onPress: () => retry() }
    : getSubscriptionAction(error);
  return <Notice tone="error" message={error.message} action={action} style={style} />;
}
