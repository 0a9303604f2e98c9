import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../../utils/useLayout";

/** The safe-area insets, without the edge that the tab bar or the navigation rail covers. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { isTablet } = useLayout();

  if (tabBarHeight === undefined) return { ...insets, tabBarHeight: 0 };
  if (isTablet) return { ...insets, left: 0, tabBarHeight: 0 };
  return { ...insets, bottom: 0, tabBarHeight };
}
