import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ignoreStaleActions } from "./ignoreStaleActions";
import { routes } from "./routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

/** One stack over the routes of `area`. It has no native modals, which sheets could not cover. */
export default function AreaNavigator({ area }) {
  const stackRoutes = routes.filter((route) => route.areas.includes(area) && !route.tab);
  const hasTabs = area === "business";
  const initialRouteName = hasTabs ? "Tabs" : stackRoutes.find((route) => route.isInitial).name;

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={ignoreStaleActions}
    >
      {hasTabs ? <Stack.Screen name="Tabs" component={TabNavigator} /> : null}
      {stackRoutes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
