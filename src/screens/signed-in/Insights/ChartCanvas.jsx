import { useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

/** An SVG as wide as its parent, which draws `children(width)`. `label` is its text form. */
export default function ChartCanvas({ label, height, children }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      ) : null}
    </View>
  );
}
