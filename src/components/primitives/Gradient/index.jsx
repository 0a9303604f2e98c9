import { LinearGradient } from "expo-linear-gradient";
import { useAppTheme } from "../../../utils/useAppTheme";

const START_POINT = { x: 0, y: 0 };
const END_POINT = { x: 1, y: 1 };

export default function Gradient(viewProps) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={START_POINT}
      end={END_POINT}
      {...viewProps}
    />
  );
}
