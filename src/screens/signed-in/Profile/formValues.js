import isEqual from "fast-deep-equal";
import { formatPhone } from "sentby-functions/contracts/contacts.js";

export function getProfileValues(business) {
  const { name, category, serviceArea, townName, timeZone, countryCode, logoUrl } = business;
  return {
    name,
    category,
    serviceArea,
    townName,
    timeZone,
    countryCode,
    phone: formatPhone(business.phone, countryCode),
    address: business.address ?? "",
    description: business.description ?? "",
    website: business.website ?? "",
    logo: logoUrl ? { uri: logoUrl } : null,
  };
}

/**
 * Returns only the edited fields. Another owner's concurrent edit then survives, and an unchanged
 * national phone number is not parsed again under a new country.
 */
export function getProfileChanges(initialValues, values) {
  const { logo, ...changes } = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, initialValues[name])),
  );
  return logo === undefined ? changes : { ...changes, logoBase64: logo?.base64 ?? null };
}
