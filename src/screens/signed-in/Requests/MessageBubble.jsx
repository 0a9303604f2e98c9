import { View } from "react-native";
import { renderRequestMessage } from "sentby-functions/contracts/requestMessage.js";
import Strong from "../../../components/primitives/Strong";
import Text from "../../../components/primitives/Text";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

/** In a panel, a longer message would push the send buttons off the screen. */
export const PANEL_LINE_COUNT = 4;

/** The request message as `customer` will read it. */
export default function MessageBubble({ business, customer, numberOfLines }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bubble}>
      <Text numberOfLines={numberOfLines}>
        {renderRequestMessage({ business, customer })}{" "}
        <Strong tone="primary">Your&nbsp;review&nbsp;link</Strong>
      </Text>
    </View>
  );
}
