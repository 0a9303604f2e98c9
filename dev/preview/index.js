import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";
import { createElement, useEffect, useReducer } from "react";

import App from "../../src/App";
import { createAppStore } from "../../src/store/createAppStore";
import { createPreviewControls } from "./createPreviewControls";
import { createPreviewServices } from "./createPreviewServices";

const services = createPreviewServices();
const store = createAppStore(services);
const navigationRef = createNavigationContainerRef();

globalThis.previewServices = services;

function PreviewApp() {
  const [mountCount, remountApp] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    globalThis.previewControls = createPreviewControls({
      services,
      store,
      navigationRef,
      remountApp,
    });
  }, []);

  return createElement(App, { key: mountCount, services, store, navigationRef });
}

registerRootComponent(PreviewApp);
