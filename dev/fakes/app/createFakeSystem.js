import { createFakePermission } from "./createFakePermission";
import { createFakeResult } from "./createFakeResult";

const PORTLAND_OREGON = { lat: 45.5231, lng: -122.6765 };

export function createFakeLocation() {
  const permission = createFakePermission("location");
  const { getResult, setResult } = createFakeResult(() => PORTLAND_OREGON);
  return {
    ...permission,
    async getPosition() {
      permission.assertGranted();
      return getResult();
    },
    setPosition: setResult,
  };
}

export function createFakeLocale() {
  const settings = { countryCode: "US", timeZone: "America/Los_Angeles" };
  return {
    getCountryCode: () => settings.countryCode,
    getTimeZone: () => settings.timeZone,
    setLocale: (nextSettings) => Object.assign(settings, nextSettings),
  };
}

export function createFakeColorScheme() {
  const colorScheme = {
    override: "system",
    setOverride(appearance) {
      colorScheme.override = appearance;
    },
  };
  return colorScheme;
}

export function createFakeHaptics() {
  const haptics = {
    successCount: 0,
    async notifySuccess() {
      haptics.successCount += 1;
    },
  };
  return haptics;
}

export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

export function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}
