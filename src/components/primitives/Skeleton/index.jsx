import { View } from "react-native";
import { useAppTheme } from "../../../utils/useAppTheme";

export default function Skeleton({ width = "100%", height = 12, round = false }) {
  const { colors, radius } = useAppTheme();
  const borderRadius = round ? radius.pill : Math.min(height / 2, radius.control);
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}
