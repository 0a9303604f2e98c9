import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

export const links = {
  /** Rejects when no installed app handles the URL, such as tel: on a tablet. */
  openUrl: (url) => Linking.openURL(url),
  openPage: (url) => openBrowserAsync(url),
  openSettings: () => Linking.openSettings(),
};
