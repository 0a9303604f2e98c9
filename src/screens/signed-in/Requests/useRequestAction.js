import { useNavigation } from "@react-navigation/native";
import { useAccount } from "../../../store/hooks/useAccount";

/** Returns the EmptyState action that opens Request review, or null without the permission. */
export function useRequestAction() {
  const navigation = useNavigation();
  const { hasPermission } = useAccount();
  if (!hasPermission("requestReviews")) return null;
  return { label: "Request a review", onPress: () => navigation.navigate("RequestReview") };
}
