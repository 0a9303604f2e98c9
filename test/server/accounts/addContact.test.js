import { addContact } from "sentby-functions/accounts/addContact.js";
import { verifyCode } from "sentby-functions/auth/signIn.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { createWrongCode, getLatestCode } from "../../support/oneTimeCodes.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { createUser, smsSender } = backend;

async function createContactCodeFixture(contact) {
  const user = await createUser();
  await user.requestContactCode({ contact });
  return { user, contact, code: getLatestCode(smsSender) };
}

test("stores a proved contact in normalized form", async () => {
  const { user, contact, code } = await createContactCodeFixture("(503) 555-0131");

  await user.addContact({ contact, code });

  expect(await backend.getDocument(`users/${user.userId}`)).toMatchObject({
    phone: "+15035550131",
    email: user.contact,
  });
});

test("signs in the same user with the added contact", async () => {
  const { user, contact, code } = await createContactCodeFixture("503-555-0132");
  await user.addContact({ contact, code });

  const { userId } = await backend.signIn({ contact });

  expect(userId).toBe(user.userId);
});

test("accepts a retry of a call that succeeded", async () => {
  const { user, contact, code } = await createContactCodeFixture("503-555-0133");
  await user.addContact({ contact, code });

  await expect(user.addContact({ contact, code })).resolves.toEqual({});
});

test("rejects a wrong code", async () => {
  const { user, contact, code } = await createContactCodeFixture("503-555-0134");

  const resultPromise = user.addContact({ contact, code: createWrongCode(code) });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "invalid_code" } });
});

test("refuses another user's contact only after it is proved", async () => {
  await createUser({ contact: "503-555-0135" });
  const { user, contact, code } = await createContactCodeFixture("503-555-0135");

  const resultPromise = user.addContact({ contact, code });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "contact_taken" } });
});

test("rejects a code that another user requested", async () => {
  const { contact, code } = await createContactCodeFixture("503-555-0136");
  const otherUser = await createUser();

  const resultPromise = otherUser.addContact({ contact, code });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "invalid_code" } });
});

test("does not sign in with a code for adding a contact", async () => {
  const { contact, code } = await createContactCodeFixture("503-555-0137");

  const resultPromise = verifyCode(backend.services, { data: { contact, code } });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "invalid_code" } });
});

test("refuses a second contact of the same type", async () => {
  const user = await createUser();

  const resultPromise = user.requestContactCode({ contact: createUniqueEmail() });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "contact_type_exists" } });
});

test("refuses a contact for an account that is deleted after the access check", async () => {
  const { user, contact, code } = await createContactCodeFixture("503-555-0138");
  const scope = {
    services: backend.services,
    user: await backend.getDocument(`users/${user.userId}`),
    input: { contact, code },
  };
  await user.deleteAccount();

  await expect(addContact(scope)).rejects.toMatchObject({ details: { reason: "not_found" } });
});
