import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";
import Badge from "../../primitives/Badge";
import Row from "../../primitives/Row";
import Text from "../../primitives/Text";

/** A ListRow subtitle with an optional `badge`, which leaves the row's whole width to its title. */
export default function StatusLine({ badge, caption }) {
  return (
    <Row wrap gap="sm" style={badge && styles.withBadge}>
      {badge ? <Badge {...badge} /> : null}
      <Text variant="caption" tone="secondary" style={styles.caption}>
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  withBadge: { marginTop: 2, rowGap: spacing.xs },
  caption: { flexShrink: 1 },
});
