import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "../../src/App";
import { createAppStore } from "../../src/store/createAppStore";
import { createPreviewControls } from "./createPreviewControls";
import { createPreviewServices } from "./createPreviewServices";

const services = createPreviewServices();
const store = createAppStore(services);
const navigationRef = createNavigationContainerRef();

globalThis.previewServices = services;
globalThis.previewControls = createPreviewControls({ services, store, navigationRef });

registerRootComponent(() => createElement(App, { services, store, navigationRef }));
