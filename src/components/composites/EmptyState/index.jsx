import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";
import Button from "../../primitives/Button";
import Card from "../../primitives/Card";
import IconTile from "../../primitives/IconTile";
import Stack from "../../primitives/Stack";
import Text from "../../primitives/Text";

export default function EmptyState({
  icon = "file-tray-outline",
  tone = "primary",
  title,
  message,
  action,
  bare = false,
  children,
}) {
  const content = (
    <Stack align="center" padding="xl">
      <IconTile round icon={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.texts}>
        <Text variant="section" weight="semibold" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? <Button style={styles.action} {...action} /> : null}
      {children}
    </Stack>
  );
  return bare ? content : <Card padded={false}>{content}</Card>;
}

const styles = StyleSheet.create({
  texts: { width: "100%", maxWidth: 320 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { maxWidth: "100%", marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
