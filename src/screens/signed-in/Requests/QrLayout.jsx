import { View } from "react-native";
import QrCode from "../../../components/primitives/QrCode";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

const MAX_CARD_SIZE = 420;
const CARD_WIDTH_RATIO = 0.8;
const CARD_HEIGHT_RATIO = 0.44;

/** Every state of the QR screen: a heading, a square card with `url` or `placeholder`, and children. */
export default function QrLayout({ title, message, url, placeholder, children }) {
  const styles = useThemedStyles(createStyles);
  const { width, height } = useLayout();
  const size = Math.round(
    Math.min(MAX_CARD_SIZE, width * CARD_WIDTH_RATIO, height * CARD_HEIGHT_RATIO),
  );
  return (
    <Stack gap="xl" align="center" style={styles.qrContent}>
      <Stack gap="sm">
        <Text variant="headline" tone="onGradient" align="center" role="heading">
          {title}
        </Text>
        <Text tone="onGradient" align="center">
          {message}
        </Text>
      </Stack>
      {url ? (
        <QrCode value={url} size={size} label="QR code for the review page" />
      ) : (
        <View style={[styles.qrPlaceholder, { width: size, height: size }]}>{placeholder}</View>
      )}
      <Stack style={{ width: size }}>{children}</Stack>
    </Stack>
  );
}
