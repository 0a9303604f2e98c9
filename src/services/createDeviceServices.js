import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import AreaMap from "./device/AreaMap";
import { camera } from "./device/camera";
import CodeScanner from "./device/CodeScanner";
import { colorScheme } from "./device/colorScheme";
import { composers } from "./device/composers";
import { contacts } from "./device/contacts";
import DateTimePickerAndroid from "./device/DateTimePickerAndroid";
import DateTimePickerIos from "./device/DateTimePickerIos";
import { documents } from "./device/documents";
import { files } from "./device/files";
import { haptics } from "./device/haptics";
import { imagePicker } from "./device/imagePicker";
import { keepAwake } from "./device/keepAwake";
import { links } from "./device/links";
import { locale } from "./device/locale";
import { location } from "./device/location";
import { network } from "./device/network";
import { screenCapture } from "./device/screenCapture";
import { sharing } from "./device/sharing";
import { createSplashScreen } from "./device/splashScreen";
import { towns } from "./device/towns";

/** The services that native modules provide. docs/services.md describes each interface. */
export function createDeviceServices() {
  const isAndroid = Platform.OS === "android";
  // Google Maps crashes an Android build that has no API key.
  const isMapAvailable = !isAndroid || Constants.expoConfig.extra.hasGoogleMapsApiKey;

  return {
    camera,
    colorScheme,
    composers,
    contacts,
    documents,
    files,
    haptics,
    imagePicker,
    keepAwake,
    links,
    locale,
    location,
    network,
    screenCapture,
    secureStore: SecureStore,
    sharing,
    splashScreen: createSplashScreen(),
    storage: AsyncStorage,
    towns,
    AreaMap: isMapAvailable ? AreaMap : null,
    CodeScanner,
    DateTimePicker: isAndroid ? DateTimePickerAndroid : DateTimePickerIos,
  };
}
