import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import AppContent from "./AppContent";
import { ServicesContext } from "./services/ServicesContext";
import { createAppStore } from "./store/createAppStore";

/** `store` and `navigationRef` are optional: an entry point passes them to drive the app. */
export default function App({ services, store: providedStore, navigationRef }) {
  const [store] = useState(() => providedStore ?? createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={store.persistor}>
                <AppContent navigationRef={navigationRef} />
              </PersistGate>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
