import { View } from "react-native";
import Row from "../../../components/primitives/Row";
import Text from "../../../components/primitives/Text";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

export default function HelpStep({ number, text }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row align="flex-start">
      <View aria-hidden style={styles.stepNumber}>
        <Text variant="label" tone="primary" allowFontScaling={false}>
          {number}
        </Text>
      </View>
      <Text style={styles.stepText}>{text}</Text>
    </Row>
  );
}
