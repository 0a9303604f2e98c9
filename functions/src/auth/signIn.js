import { codeRequestSchema, codeVerificationSchema } from "../contracts/oneTimeCodes.js";
import { parseContact, parseInput } from "../core/input.js";
import { findOrCreateUser } from "../users/userRecords.js";
import { sendOneTimeCode, verifyOneTimeCode } from "./oneTimeCodes.js";

const PURPOSE = "signIn";

/** Never reads users, so known and unknown contacts get the same reply in the same time. */
export async function requestCode(services, { data, clientAddress }) {
  const input = parseInput(codeRequestSchema, data ?? {});
  await sendOneTimeCode(services, {
    contact: parseContact(input.contact, input.countryCode),
    purpose: PURPOSE,
    clientAddress,
    actionText: "sign in",
  });
  return {};
}

export async function verifyCode(services, { data }) {
  const input = parseInput(codeVerificationSchema, data ?? {});
  const contact = parseContact(input.contact, input.countryCode);
  const attempt = { contact, purpose: PURPOSE, code: input.code };
  // Signing the token inside the transaction keeps the code valid if signing fails.
  const token = await verifyOneTimeCode(services, attempt, async (scope) =>
    services.auth.createCustomToken(await findOrCreateUser(scope, contact)),
  );
  return { token };
}
