import { signInWithCustomToken, signOut } from "firebase/auth";
import { flushSync } from "react-dom";

import { routes } from "../../src/navigation/routes";
import { closeHelp, closeSwitcher, hideSnackbar } from "../../src/store/overlaySlice";
import { setAppearance } from "../../src/store/preferencesSlice";
import { clearAccount, selectAccount } from "../../src/store/sessionSlice";
import { navigateToTab } from "../../src/utils/navigateToTab";
import { resetPreviewServices } from "./createPreviewServices";

const POLL_INTERVAL_MS = 50;
const NAVIGATION_TIMEOUT_MS = 20_000;

/** Lets the screenshot runner drive the preview without going through the screens. */
export function createPreviewControls({ services, store, navigationRef, remountApp }) {
  const { auth } = services.firebase;

  /** Waits until the navigator is mounted and `isExpected(routeNames)` holds for its routes. */
  async function waitForRoutes(description, isExpected) {
    const deadline = Date.now() + NAVIGATION_TIMEOUT_MS;
    let routeNames;
    do {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      routeNames = navigationRef.isReady() ? navigationRef.getRootState()?.routeNames : undefined;
      if (routeNames && isExpected(routeNames)) return;
    } while (Date.now() < deadline);
    throw new Error(`Timed out waiting for ${description}; routeNames=${routeNames}`);
  }

  const waitForRoute = (routeName) =>
    waitForRoutes(`route ${routeName}`, (routeNames) => routeNames.includes(routeName));

  async function endSession() {
    await signOut(auth);
    await waitForRoute("SignIn");
  }

  return {
    getUserId: () => auth.currentUser?.uid ?? null,
    listRoutes: () => routes.map(({ name, areas, tab }) => ({ name, areas, isTab: Boolean(tab) })),
    signOut: endSession,
    goBack: () => navigationRef.goBack(),

    async signIn(token) {
      await endSession();
      await signInWithCustomToken(auth, token);
      await waitForRoutes("a signed-in screen", (routeNames) => !routeNames.includes("SignIn"));
    },

    /** A null `businessId` opens the personal account. */
    async openAccount(businessId) {
      store.dispatch(selectAccount({ businessId }));
      await waitForRoutes(`the account of businessId=${businessId}`, (routeNames) =>
        routeNames.includes(businessId ? "Tabs" : "PersonalHome"),
      );
    },

    async openAccountPicker() {
      store.dispatch(clearAccount());
      await waitForRoute("AccountPicker");
    },

    async navigate(routeName, params) {
      if (routes.some((route) => route.name === routeName && route.tab)) {
        navigateToTab(navigationRef, routeName, params);
      } else {
        await waitForRoute(routeName);
        navigationRef.navigate(routeName, params);
      }
    },

    /** Discards navigation, form and overlay state, and keeps the session and the saved rows. */
    async resetApp() {
      resetPreviewServices(services);
      [closeHelp(), closeSwitcher(), hideSnackbar(), setAppearance("system")].forEach((action) =>
        store.dispatch(action),
      );
      flushSync(remountApp);
      await waitForRoutes("the navigator", () => true);
    },
  };
}
