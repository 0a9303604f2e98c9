import { foldText } from "../contracts/text.js";
import { parseEmail, parsePhone } from "../core/input.js";
import { preloadIndexDocuments } from "../recordIndex/indexDocuments.js";
import { loadContactStates } from "./contactStates.js";

/** Returns the input's name and normalized contacts, and whether one of those has opted out. */
export async function parseCustomerDetails(scope) {
  const { input, business } = scope;
  const details = {
    name: input.name,
    phone: parsePhone(input.phone, business.countryCode),
    email: parseEmail(input.email),
  };
  preloadIndexDocuments(scope, { nameKey: foldText(details.name) }); // For the write that follows.
  const contactStates = await loadContactStates(scope, details);
  return { ...details, optedOut: contactStates.some(({ optedOut }) => optedOut) };
}
