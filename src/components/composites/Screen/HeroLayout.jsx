import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Gradient from "../../primitives/Gradient";
import { createStyles, getSideInsetStyle } from "./styles";
import { useScreenInsets } from "./useScreenInsets";
import { useScrollProps } from "./useScrollProps";

/** The hero scrolls with the panel, so that a small phone keeps the form above the keyboard. */
export default function HeroLayout({ header, hero, banner, maxWidth, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const sideInsetStyle = getSideInsetStyle(insets);
  return (
    <View style={styles.heroScreen}>
      <KeyboardAwareScrollView
        {...useScrollProps()}
        bounces={false}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.heroScroll}
      >
        <Gradient>
          {header}
          <View style={sideInsetStyle}>
            <View style={[styles.column, styles.heroContent, { maxWidth }]}>{hero}</View>
          </View>
        </Gradient>
        <View style={[styles.heroPanel, { paddingBottom: insets.bottom }]}>
          {banner}
          <View style={sideInsetStyle}>
            <View style={[styles.column, styles.heroPanelContent, { maxWidth }]}>{children}</View>
          </View>
        </View>
      </KeyboardAwareScrollView>
      {isScrolled ? <Gradient style={[styles.statusBarCover, { height: insets.top }]} /> : null}
    </View>
  );
}
