import { View } from "react-native";
import { formatDateTime, formatDay, formatTime } from "sentby-functions/contracts/formatting.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Icon from "../../primitives/Icon";
import Row from "../../primitives/Row";
import Text from "../../primitives/Text";
import { createStyles, getSideInsetStyle } from "./styles";
import { useScreenInsets } from "./useScreenInsets";

function getOfflineMessage(savedAt, timeZone) {
  if (!savedAt) return "You’re offline.";
  const isToday = formatDay(savedAt, timeZone) === "today";
  const savedTime = isToday
    ? `at ${formatTime(savedAt, timeZone)}`
    : formatDateTime(savedAt, timeZone);
  return `You’re offline. Showing what was saved ${savedTime}.`;
}

export default function OfflineBanner({ savedAt, maxWidth }) {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  const isOnline = useIsOnline();
  const { timeZone } = useAccount();

  if (isOnline) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, getSideInsetStyle(insets)]}
    >
      <Row gap="sm" style={[styles.column, styles.bannerRow, { maxWidth }]}>
        <Icon name="cloud-offline-outline" tone="warning" size={18} />
        <Text variant="label" tone="warning" maxFontSizeMultiplier={1.5} style={styles.fill}>
          {getOfflineMessage(savedAt, timeZone)}
        </Text>
      </Row>
    </View>
  );
}
