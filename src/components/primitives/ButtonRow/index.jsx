import { Children } from "react";
import { View } from "react-native";
import Row from "../Row";

const GAP_PERCENT = 3;

/** The first button takes the spare width, or all share it when `equal`. Overflow wraps. */
export default function ButtonRow({ equal = false, style, children }) {
  const buttons = Children.toArray(children);

  function getCellStyle(index) {
    if (equal) return { flexGrow: 1, minWidth: `${100 / buttons.length - GAP_PERCENT}%` };
    // The other buttons grow only when they have wrapped onto a line of their own.
    return { flexGrow: index === 0 ? 1000 : 1 };
  }

  return (
    <Row wrap gap="sm" style={style}>
      {buttons.map((button, index) => (
        <View key={button.key} style={[{ maxWidth: "100%" }, getCellStyle(index)]}>
          {button}
        </View>
      ))}
    </Row>
  );
}
