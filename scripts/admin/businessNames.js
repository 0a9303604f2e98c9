import { getDocuments } from "sentby-functions/core/documents.js";
import { getBusinessReference } from "sentby-functions/core/records.js";

/** Returns copies of `records` with the `businessName` of each one's `businessId`. */
export async function addBusinessNames(services, records) {
  const scope = { services };
  const references = records.map(({ businessId }) => getBusinessReference(scope, businessId));
  const businesses = await getDocuments(scope, references);
  return records.map((record, index) => ({ ...record, businessName: businesses[index]?.name }));
}
