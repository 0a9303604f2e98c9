import { createFakeComposers } from "./createFakeComposers";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeLinks, createFakeSharing } from "./createFakeLinks";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakePermission } from "./createFakePermission";
import {
  createFakeContacts,
  createFakeDocuments,
  createFakeImagePicker,
} from "./createFakePickers";
import { createFakeScreenCapture } from "./createFakeScreenCapture";
import { createFakeSecureStore } from "./createFakeSecureStore";
import { createFakeStorage } from "./createFakeStorage";
import {
  createFakeColorScheme,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLocale,
  createFakeLocation,
  createFakeSplashScreen,
} from "./createFakeSystem";
import FakeCodeScanner from "./FakeCodeScanner";
import FakeDateTimePicker from "./FakeDateTimePicker";
import { SAMPLE_TOWNS } from "./sampleTowns";

/**
 * The counterpart of `createDeviceServices` for the browser preview and the app tests.
 * docs/services.md lists each fake's controls.
 */
export function createFakeServices() {
  return {
    camera: createFakePermission("camera"),
    colorScheme: createFakeColorScheme(),
    composers: createFakeComposers(),
    contacts: createFakeContacts(),
    documents: createFakeDocuments(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    screenCapture: createFakeScreenCapture(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(),
    towns: { loadTowns: async () => SAMPLE_TOWNS },
    AreaMap: null,
    CodeScanner: FakeCodeScanner,
    DateTimePicker: FakeDateTimePicker,
  };
}
