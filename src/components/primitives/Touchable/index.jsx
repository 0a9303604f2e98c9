import { Pressable } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useAppTheme } from "../../../utils/useAppTheme";

const PRESSED_STYLE = { opacity: 0.6 };

/** `feedback="opacity"` suits a control that is drawn smaller than its touch target. */
export default function Touchable({
  feedback = "ripple",
  role = "button",
  style,
  children,
  ...pressableProps
}) {
  const { colors } = useAppTheme();

  if (feedback === "opacity") {
    return (
      <Pressable
        role={role}
        style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
        {...pressableProps}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={style}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
