import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../../utils/theme";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import { useAppTheme } from "../../../utils/useAppTheme";
import Icon from "../Icon";
import Link from "../Link";
import Text from "../Text";

const DEFAULT_ICONS = {
  primary: "information-circle-outline",
  neutral: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

export default function Notice({ tone: toneName = "info", title, message, icon, action, style }) {
  const { tones } = useAppTheme();
  const tone = toneName === "info" ? "primary" : toneName;
  const isError = tone === "error";
  useAnnouncement(isError ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].container }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} size={18} />
      <View style={styles.content}>
        <View accessible role={isError ? "alert" : undefined} style={styles.text}>
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        </View>
        {action ? <Link tone={tone} style={styles.action} {...action} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { maxWidth: "100%" },
  action: { marginVertical: -15 },
});
