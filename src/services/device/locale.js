import { getCalendars, getLocales } from "expo-localization";

export const locale = {
  getCountryCode: () => getLocales()[0].regionCode ?? "US",
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
