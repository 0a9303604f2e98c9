import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** Keeps the splash screen visible until `hide` is called. Call it before the first render. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}
