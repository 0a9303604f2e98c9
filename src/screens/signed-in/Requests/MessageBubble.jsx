import { View } from "react-native";
import { renderRequestMessage } from "sentby-functions/contracts/requestMessage.js";
import Strong from "../../../components/primitives/Strong";
import Text from "../../../components/primitives/Text";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

/** The request message as `customer` will read it. */
export default function MessageBubble({ business, customer, isInPanel = false }) {
  const styles = useThemedStyles(createStyles);
  // In a panel, a longer message would push the send buttons off the screen.
  const panelLineCount = useLayout().isShort ? 2 : 4;
  return (
    <View style={styles.bubble}>
      <Text numberOfLines={isInPanel ? panelLineCount : undefined}>
        {renderRequestMessage({ business, customer })}{" "}
        <Strong tone="primary">Your&nbsp;review&nbsp;link</Strong>
      </Text>
    </View>
  );
}
