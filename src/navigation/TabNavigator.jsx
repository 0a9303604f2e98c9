import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useAccount } from "../store/hooks/useAccount";
import { usePrefetch } from "../store/hooks/usePrefetch";
import { useSummary } from "../store/hooks/useSummary";
import { useLayout } from "../utils/useLayout";
import { routes } from "./routes";
import TabBar from "./TabBar";

const TAB_NAMES = ["Home", "Reviews", "Referrals", "Posts", "More"];

const Tab = createBottomTabNavigator();
const tabRoutes = TAB_NAMES.map((name) => routes.find((route) => route.name === name));

export default function TabNavigator() {
  const account = useAccount();
  const { data: summary } = useSummary();
  const { isTablet } = useLayout();
  usePrefetch(() => routes.flatMap((route) => route.getPrefetchQueries?.(account) ?? []));

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} isRail={isTablet} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? "left" : "bottom" }}
    >
      {tabRoutes.map(({ name, component, tab }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: tab.label,
            iconName: tab.icon.replace(/-outline$/, ""),
            badgeCount: tab.getBadgeCount?.(summary, account),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
