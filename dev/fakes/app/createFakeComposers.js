import { Platform } from "react-native";

import { assertString } from "./assertString";
import { createFakeResult } from "./createFakeResult";

export function createFakeComposers() {
  const calls = [];
  const { getResult, setResult } = createFakeResult(() => "sent");

  async function composeMessage(type, fields) {
    Object.entries(fields).forEach(([fieldName, value]) => assertString(fieldName, value));
    const outcome = await getResult();
    if (outcome === "unavailable") return outcome;
    calls.push({ type, ...fields });
    // Android never tells the app what the user did in the composer.
    return Platform.OS === "android" ? "unknown" : outcome;
  }

  return {
    composeText: ({ phone, body }) => composeMessage("text", { phone, body }),
    composeEmail: ({ email, subject, body }) => composeMessage("email", { email, subject, body }),
    calls,
    setOutcome: setResult,
  };
}
