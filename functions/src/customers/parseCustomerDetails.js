import { parseEmail, parsePhone } from "../core/input.js";
import { loadContactStates } from "./contactStates.js";

/** Returns the input's name and normalized contacts, and whether one of those has opted out. */
export async function parseCustomerDetails(scope) {
  const { input, business } = scope;
  const details = {
    name: input.name,
    phone: parsePhone(input.phone, business.countryCode),
    email: parseEmail(input.email),
  };
  const contactStates = await loadContactStates(scope, details);
  return { ...details, optedOut: contactStates.some(({ optedOut }) => optedOut) };
}
