import { View } from "react-native";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import EmptyState from "../EmptyState";
import ScrollBody from "../ScrollBody";

const DEFAULT_PROMPT = {
  icon: "list-outline",
  title: "Nothing selected",
  message: "Choose an item to see it here.",
};

/** The list keeps its position in the tree at every width, so a rotation does not remount it. */
export default function ListDetail({ detail, prompt = DEFAULT_PROMPT, children }) {
  const styles = useThemedStyles(createStyles);
  const { isSplit } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.pane}>{children}</View>
      {isSplit && detail ? (
        <View style={styles.pane}>
          <ScrollBody>{detail}</ScrollBody>
        </View>
      ) : null}
      {isSplit && !detail ? (
        <View style={[styles.pane, styles.prompt]}>
          <EmptyState bare {...prompt} />
        </View>
      ) : null}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    panes: { flex: 1, flexDirection: "row" },
    pane: { flex: 1 },
    listPane: {
      width: "42%",
      minWidth: 340,
      maxWidth: 440,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
    prompt: { justifyContent: "center" },
  };
}
