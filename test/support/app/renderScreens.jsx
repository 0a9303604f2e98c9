import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import { Provider } from "react-redux";
import { createFakeServices } from "../../../dev/fakes/app/createFakeServices";
import DialogHost from "../../../src/components/composites/DialogHost";
import ThemeProvider from "../../../src/components/composites/ThemeProvider";
import { ignoreStaleActions } from "../../../src/navigation/ignoreStaleActions";
import { ServicesContext } from "../../../src/services/ServicesContext";
import { createAppStore } from "../../../src/store/createAppStore";
import { PHONE_WINDOW, setWindowSize } from "./renderApp";

const Stack = createNativeStackNavigator();

/**
 * Renders shared components without a backend. `screens` maps route names to components, which are
 * all on the stack, the last one on top. Auth never finishes restoring its user.
 */
export async function renderScreens(screens, { window = PHONE_WINDOW } = {}) {
  setWindowSize(window);
  const services = { ...createFakeServices(), firebase: {} };
  const store = createAppStore(services);
  // The write interval of redux-persist would outlive the test.
  store.persistor.pause();
  const navigationRef = createNavigationContainerRef();
  const routes = Object.keys(screens).map((name) => ({ name }));

  await renderAsync(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ThemeProvider>
            <NavigationContainer ref={navigationRef} initialState={{ routes }}>
              <Portal.Host>
                <DialogHost>
                  <Stack.Navigator
                    screenOptions={{ headerShown: false }}
                    UNSTABLE_router={ignoreStaleActions}
                  >
                    {routes.map(({ name }) => (
                      <Stack.Screen key={name} name={name} component={screens[name]} />
                    ))}
                  </Stack.Navigator>
                </DialogHost>
              </Portal.Host>
            </NavigationContainer>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return { getRouteName: () => navigationRef.getCurrentRoute().name };
}
