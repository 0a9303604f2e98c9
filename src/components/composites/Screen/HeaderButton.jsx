import { View } from "react-native";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Icon from "../../primitives/Icon";
import Touchable from "../../primitives/Touchable";
import { createStyles } from "./styles";

export default function HeaderButton({ icon, label, hint, disabled = false, onPress }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      feedback="opacity"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[styles.headerButton, disabled && styles.disabledHeaderButton]}
    >
      <View style={styles.headerButtonCircle}>
        <Icon name={icon} tone="onGradient" size={22} />
      </View>
    </Touchable>
  );
}
