import { View } from "react-native";
import { spacing } from "../../../utils/theme";

export default function Stack({
  gap = "md",
  padding,
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}) {
  const layoutStyle = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layoutStyle, fill && { flex: 1, minWidth: 0 }, style]} {...viewProps} />;
}
