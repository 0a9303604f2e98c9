import Badge from "../../../components/primitives/Badge";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { styles } from "./styles";

/** A titled figure over its chart. With `emptyMessage`, that sentence replaces both. */
export default function InsightCard({
  title,
  icon,
  tone,
  figure,
  caption,
  badgeLabel,
  emptyMessage,
  children,
}) {
  return (
    <Card style={styles.card}>
      <Stack gap="sm">
        <Row gap="sm" wrap>
          <IconTile icon={icon} tone={tone} size={32} />
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          {badgeLabel && !emptyMessage ? <Badge label={badgeLabel} tone={tone} /> : null}
        </Row>
        {emptyMessage ? (
          <Text tone="secondary">{emptyMessage}</Text>
        ) : (
          <Row accessible wrap gap="sm" align="baseline">
            <Text variant="display">{figure}</Text>
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          </Row>
        )}
      </Stack>
      {emptyMessage ? null : children}
    </Card>
  );
}
