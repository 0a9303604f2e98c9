import { useNavigation } from "@react-navigation/native";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";

/** Returns the Button props that open Request review, or null without the permission. */
export function useRequestAction() {
  const navigation = useNavigation();
  const { hasPermission } = useAccount();
  const offlineProps = useOfflineProps();
  if (!hasPermission("requestReviews")) return null;
  return {
    ...offlineProps,
    label: "Request a review",
    onPress: () => navigation.navigate("RequestReview"),
  };
}
