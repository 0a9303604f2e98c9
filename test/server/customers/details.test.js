import { createCustomerFixture } from "../../support/server/customerFixtures.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

const MARIA = { name: "Maria Okafor", phone: "+15035550118", email: "maria@example.com" };

describe("createCustomer", () => {
  test.each([
    { phone: "\u202A(503) 555\u20110118\u202C", email: " Maria@Example.com\u200B " },
    { phone: "tel:+1 503.555.0118", email: "Maria Okafor <maria@example.com>" },
  ])("normalizes pasted contacts: %j", async (contacts) => {
    const { addCustomer } = await createCustomerFixture(backend);

    const customer = await addCustomer({ name: " Maria\u00A0 Okafor", ...contacts });

    expect(customer).toMatchObject(MARIA);
  });

  test.each([
    ["phone", "555-0118"],
    ["email", "maria@example"],
  ])("names the field of an invalid %s", async (fieldName, value) => {
    const { owner } = await createCustomerFixture(backend);

    const resultPromise = owner.createCustomer({ name: "Maria", [fieldName]: value });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName } });
  });

  test("adds a separate person with a contact that is already on file", async () => {
    const { addCustomer, getSummary } = await createCustomerFixture(backend);
    await addCustomer(MARIA);

    await addCustomer({ name: "Chidi Okafor", phone: MARIA.phone });

    expect(await getSummary()).toMatchObject({ customerCount: 2 });
  });

  test("marks a new customer whose contact has opted out", async () => {
    const { addCustomer, optOut } = await createCustomerFixture(backend);
    await optOut(MARIA.email);

    expect(await addCustomer(MARIA)).toMatchObject({ optedOut: true });
  });
});

describe("updateCustomer", () => {
  /** Maria has a review, a request, a note, an answer of her own and one that names her. */
  async function createRenameFixture() {
    const fixture = await createCustomerFixture(backend);
    const maria = await fixture.addAnswer("Google", MARIA);
    await fixture.addAnswer(maria);
    await fixture.addReview({ customer: maria });
    await fixture.sendRequest(maria);
    await fixture.owner.addThankYouNote({ customerId: maria.id, text: "Thanks!" });
    const renameCustomer = () =>
      fixture.owner.updateCustomer({ ...MARIA, customerId: maria.id, name: "Maria Bello" });

    async function listCopiedNames() {
      const collectionNames = [
        "activity",
        "referralAnswers",
        "referrers",
        "reviewRequests",
        "reviews",
        "thankYouNotes",
      ];
      const records = (await Promise.all(collectionNames.map(fixture.listRecords))).flat();
      const names = records.flatMap(({ customerName, referrerName }) => [
        customerName,
        referrerName,
      ]);
      return names.filter((name) => name?.startsWith("Maria"));
    }
    return { ...fixture, maria, renameCustomer, listCopiedNames };
  }
  const RENAMED_COPIES = Array(9).fill("Maria Bello");

  test("rewrites every copy of a changed name", async () => {
    const { renameCustomer, listCopiedNames } = await createRenameFixture();

    await renameCustomer();

    expect(await listCopiedNames()).toEqual(RENAMED_COPIES);
  });

  test("completes an interrupted rename when it is repeated", async () => {
    const { renameCustomer, listCopiedNames } = await createRenameFixture();
    await expect(interruptTransactions(backend.services, 1, renameCustomer)).rejects.toThrow(
      "Interrupted",
    );

    await renameCustomer();

    expect(await listCopiedNames()).toEqual(RENAMED_COPIES);
  });

  test("makes the customer searchable by the new details only", async () => {
    const { owner, addCustomer, getCustomer } = await createCustomerFixture(backend);
    const maria = await addCustomer(MARIA);

    await owner.updateCustomer({ customerId: maria.id, name: "Maria Bello", phone: "" });

    const { searchPrefixes } = await getCustomer(maria);
    expect(searchPrefixes).toContain("bello");
    expect(searchPrefixes).not.toContain("okafor");
    expect(searchPrefixes).not.toContain("503");
  });

  test("marks a customer whose new contact has opted out", async () => {
    const { owner, addCustomer, getCustomer, optOut } = await createCustomerFixture(backend);
    const maria = await addCustomer({ name: MARIA.name });
    await optOut(MARIA.phone);

    await owner.updateCustomer({ ...MARIA, customerId: maria.id });

    expect(await getCustomer(maria)).toMatchObject({ optedOut: true });
  });

  test("keeps an opt-out when the contact changes", async () => {
    const { owner, addCustomer, getCustomer, optOut } = await createCustomerFixture(backend);
    const maria = await addCustomer(MARIA);
    await optOut(MARIA.email);

    await owner.updateCustomer({ customerId: maria.id, name: MARIA.name, email: "m@example.org" });

    expect(await getCustomer(maria)).toMatchObject({ optedOut: true });
  });
});
