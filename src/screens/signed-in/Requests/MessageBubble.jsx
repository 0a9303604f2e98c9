import { View } from "react-native";
import { renderRequestMessage } from "sentby-functions/contracts/requestMessage.js";
import Strong from "../../../components/primitives/Strong";
import Text from "../../../components/primitives/Text";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

/** The request message as `customer` will read it. */
export default function MessageBubble({ business, customer }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bubble}>
      <Text>
        {renderRequestMessage({ business, customer })}{" "}
        <Strong tone="primary">Your review link</Strong>
      </Text>
    </View>
  );
}
