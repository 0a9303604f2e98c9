import { getCalendars, getLocales } from "expo-localization";
import { DEFAULT_COUNTRY_CODE } from "sentby-functions/contracts/contacts.js";
import { countryCodeSchema } from "sentby-functions/contracts/fields.js";

export const locale = {
  // A region can be missing, or one without phone numbers, such as "419" (Latin America).
  getCountryCode: () =>
    countryCodeSchema.catch(DEFAULT_COUNTRY_CODE).parse(getLocales()[0].regionCode),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
