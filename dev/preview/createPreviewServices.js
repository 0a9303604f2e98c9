import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { browserLocalPersistence } from "firebase/auth";

import townListAsset from "../../src/assets/towns.tsv";
import { createTownsService } from "../../src/services/createTownsService";
import { imagePicker } from "../../src/services/device/imagePicker";
import { screenCapture } from "../../src/services/device/screenCapture";
import { createEmulatorServices } from "../fakes/app/createEmulatorServices";
import { createFakeFiles } from "../fakes/app/createFakeFiles";
import { createFakeDocuments, createFakeImagePicker } from "../fakes/app/createFakePickers";
import { createFakeScreenCapture } from "../fakes/app/createFakeScreenCapture";
import { createFakeServices } from "../fakes/app/createFakeServices";
import { createFakeStorage } from "../fakes/app/createFakeStorage";

async function openPage(url) {
  window.open(url, "_blank", "noopener");
}

async function readTownList() {
  const response = await fetch(Asset.fromModule(townListAsset).uri);
  if (!response.ok) throw new Error(`The town list request returned HTTP ${response.status}`);
  return response.text();
}

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: true });
  if (canceled) return null;
  const [{ name, base64: dataUrl }] = assets;
  return { name, base64: dataUrl.slice(dataUrl.indexOf(",") + 1) };
}

async function downloadFile({ fileName, mimeType, text, base64 }) {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = base64
    ? `data:${mimeType};base64,${base64}`
    : `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.click();
}

/** The device fakes, backed by the browser wherever it has an equivalent. */
function createBrowserFakes() {
  const fakes = createFakeServices();
  return {
    ...fakes,
    documents: createFakeDocuments(pickFile),
    files: createFakeFiles(localStorage),
    imagePicker: createFakeImagePicker(imagePicker.pickImage),
    links: { ...fakes.links, openPage },
    screenCapture: createFakeScreenCapture(screenCapture.captureView),
    sharing: { ...fakes.sharing, shareUrl: openPage, shareFile: downloadFile },
    storage: createFakeStorage(localStorage),
    towns: createTownsService(readTownList),
  };
}

export function createPreviewServices() {
  const services = {
    ...createBrowserFakes(),
    ...createEmulatorServices({
      host: window.location.hostname,
      persistence: browserLocalPersistence,
      openPage,
    }),
  };

  const syncNetworkStatus = () => services.network.setOnline(navigator.onLine);
  window.addEventListener("online", syncNetworkStatus);
  window.addEventListener("offline", syncNetworkStatus);
  syncNetworkStatus();
  return services;
}

/** Restores the default of every fake's controls. The network keeps its subscribers. */
export function resetPreviewServices(services) {
  Object.assign(services, createBrowserFakes(), { network: services.network });
  services.network.setOnline(navigator.onLine);
  services.billingControls.setDelay(0);
  services.billingControls.setFailure(null);
}
