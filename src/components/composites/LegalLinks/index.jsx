import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";
import { useLegalLinks } from "../../../utils/useLegalLinks";
import Link from "../../primitives/Link";
import Row from "../../primitives/Row";

export default function LegalLinks() {
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <Row wrap gap="xl" justify="center" style={styles.row}>
      {links.map(({ label, onPress }) => (
        <Link key={label} role="link" tone="secondary" label={label} onPress={onPress} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Holds the links' touch targets, which Android cuts off at the bounds of their parent.
  row: { paddingVertical: spacing.md },
});
