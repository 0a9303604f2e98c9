import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { View } from "react-native";
import { useIsOverlayOpen } from "../components/composites/Overlay/overlayStack";
import Icon from "../components/primitives/Icon";
import Text from "../components/primitives/Text";
import Touchable from "../components/primitives/Touchable";
import { getTabProps } from "../components/primitives/Touchable/tabProps";
import { spacing } from "../utils/theme";
import { useThemedStyles } from "../utils/useThemedStyles";
import { createStyles } from "./styles";

const MAX_BADGE_COUNT = 99;

function TabButton({ title, iconName, badgeCount, index, tabCount, isSelected, isRail, onPress }) {
  const styles = useThemedStyles(createStyles);
  const tone = isSelected ? "primary" : "secondary";
  return (
    <Touchable
      {...getTabProps({ index, tabCount, isSelected })}
      feedback="opacity"
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} waiting` : title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
    >
      <View>
        <Icon name={isSelected ? iconName : `${iconName}-outline`} tone={tone} size={24} />
        {badgeCount > 0 ? (
          <View style={styles.badge}>
            <Text variant="small" allowFontScaling={false} style={styles.badgeText}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="small"
        weight={isSelected ? "semibold" : "medium"}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.tabLabel}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The bottom bar on phones and the navigation rail on tablets. */
export default function TabBar({ state, descriptors, navigation, insets, isRail }) {
  const styles = useThemedStyles(createStyles);
  const isOverlayOpen = useIsOverlayOpen();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const style = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.md, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  function pressTab({ key, name, params }) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target: key });
    navigation.navigate(name, params);
  }

  return (
    <View
      role="tablist"
      aria-hidden={isOverlayOpen}
      collapsable={false}
      onLayout={({ nativeEvent }) => reportHeight(isRail ? 0 : nativeEvent.layout.height)}
      style={style}
    >
      {isRail ? <View style={[styles.railStatusBar, { height: insets.top }]} /> : null}
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...descriptors[route.key].options}
          index={index}
          tabCount={state.routes.length}
          isSelected={index === state.index}
          isRail={isRail}
          onPress={() => pressTab(route)}
        />
      ))}
    </View>
  );
}
