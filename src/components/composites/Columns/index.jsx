import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../../utils/useLayout";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";

/** Its children side by side in equal widths on a tablet, and stacked on a phone or at large text. */
export default function Columns({ children }) {
  const { isTablet, isLargeText } = useLayout();
  if (!isTablet || isLargeText) return <Stack>{children}</Stack>;
  return (
    <Row gap="lg" align="stretch">
      {Children.toArray(children).map((column) => (
        <View key={column.key} style={styles.column}>
          {column}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, minWidth: 0 } });
