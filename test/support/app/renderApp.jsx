import { createNavigationContainerRef } from "@react-navigation/native";
import { nanoid } from "@reduxjs/toolkit";
import { act, render, waitFor } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";
import { terminate } from "firebase/firestore";
import { Dimensions } from "react-native";
import { createEmulatorServices } from "../../../dev/fakes/app/createEmulatorServices";
import { createFakeServices } from "../../../dev/fakes/app/createFakeServices";
import App from "../../../src/App";
import { routes } from "../../../src/navigation/routes";
import { createAuthPersistence } from "../../../src/services/createAuthPersistence";
import { createAppStore } from "../../../src/store/createAppStore";
import { changeUser, selectAccount } from "../../../src/store/sessionSlice";
import { navigateToTab } from "../../../src/utils/navigateToTab";
import { backend } from "./backend";

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

const runningApps = new Set();

afterEach(async () => {
  for (const app of runningApps) await app.stop();
});

export function setWindowSize(size) {
  const window = { scale: 2, fontScale: 1, ...size };
  Dimensions.set({ window, screen: window });
}

function createServices(device, appName) {
  return {
    ...device,
    ...createEmulatorServices({
      appName,
      persistence: createAuthPersistence(device.secureStore),
      firestoreSettings: { useFetchStreams: true },
    }),
  };
}

async function openAccount({ services, store, client, isPersonal }) {
  const token = await backend.services.auth.createCustomToken(client.userId);
  await signInWithCustomToken(services.firebase.auth, token);
  await waitFor(() => expect(store.persistor.getState().bootstrapped).toBe(true));
  store.dispatch(changeUser({ userId: client.userId }));
  if (client.businessId || isPersonal) {
    store.dispatch(selectAccount({ businessId: isPersonal ? null : client.businessId }));
  }
}

/**
 * Renders the real app against the emulators and waits for its first screen.
 * - `client`: a backend client to sign in as. Its business opens, or with `isPersonal` its personal
 *   account, or else the account picker. Without it, the app starts as `device` left it.
 * - `route`, `params`: a screen to open.
 * - `device`: the result of `createFakeServices`, to prepare a fake before the first render.
 */
export async function renderApp({
  client,
  isPersonal = false,
  route,
  params,
  window = PHONE_WINDOW,
  device = createFakeServices(),
  appName = `sentby-${nanoid()}`,
} = {}) {
  setWindowSize(window);
  const services = createServices(device, appName);
  const store = createAppStore(services);
  const navigationRef = createNavigationContainerRef();
  if (client) await openAccount({ services, store, client, isPersonal });
  const view = render(<App services={services} store={store} navigationRef={navigationRef} />);

  const app = {
    services,
    store,
    getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : null),
    setOnline: (isOnline) => act(async () => services.network.setOnline(isOnline)),
    navigate: (routeName, routeParams) =>
      act(async () => {
        const isTab = routes.some(({ name, tab }) => tab && name === routeName);
        if (isTab) navigateToTab(navigationRef, routeName, routeParams);
        else navigationRef.navigate(routeName, routeParams);
      }),
    async stop() {
      runningApps.delete(app);
      view.unmount();
      await store.persistor.flush();
      await terminate(services.firebase.firestore);
      await deleteApp(services.firebase.app);
    },
    /** Stops the app and starts it again on the same device. Resolves to the new app. */
    async restart() {
      await app.stop();
      return renderApp({ window, device, appName });
    },
  };
  runningApps.add(app);

  await waitFor(() => expect(app.getRouteName()).toBeTruthy());
  if (route) await app.navigate(route, params);
  return app;
}
