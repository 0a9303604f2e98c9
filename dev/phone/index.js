import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import App from "../../src/App";
import { createAuthPersistence } from "../../src/services/createAuthPersistence";
import { createDeviceServices } from "../../src/services/createDeviceServices";
import { createEmulatorServices } from "../fakes/app/createEmulatorServices";

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  ...createEmulatorServices({
    // The emulators run on the computer that serves this bundle.
    host: new URL(`http://${Constants.expoConfig.hostUri}`).hostname,
    persistence: createAuthPersistence(deviceServices.secureStore),
    openPage: deviceServices.links.openPage,
  }),
};

// Lets a developer simulate slow or failing billing from the debugger console.
globalThis.billingControls = services.billingControls;

registerRootComponent(() => createElement(App, { services }));
