import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** An SVG that fills its parent with `children({ width, height })`. `label` is its text form. */
export default function ChartCanvas({ label, minHeight, children }) {
  const [layout, setLayout] = useState(null);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ flexGrow: 1, minHeight }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout?.width > 0 ? (
        <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
          {children(layout)}
        </Svg>
      ) : null}
    </View>
  );
}
