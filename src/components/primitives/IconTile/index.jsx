import { View } from "react-native";
import { useAppTheme } from "../../../utils/useAppTheme";
import Icon from "../Icon";

export default function IconTile({ icon, tone = "primary", size = 40, round = false }) {
  const { tones, radius } = useAppTheme();
  const tileStyle = {
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: round ? radius.pill : radius.control,
    backgroundColor: tones[tone].container,
  };
  return (
    <View style={tileStyle}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
