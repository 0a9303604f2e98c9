import { createReferralFixture, FRIEND_FIELDS } from "../../support/leads.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

const FRIEND_CUSTOMER = { name: FRIEND_FIELDS.name, phone: FRIEND_FIELDS.contact };

test("accepting makes the friend a customer whose answer is the referrer", async () => {
  const { owner, referrer, addLead, getRecord } = await createReferralFixture(backend);

  const { customerId, ...result } = await owner.acceptLead({ leadId: await addLead() });

  expect(result).toEqual({ isNewCustomer: true, referralOutcome: "recorded" });
  expect(await getRecord("customers", customerId)).toMatchObject({
    name: "Nina Brooks",
    phone: "+15035550171",
  });
  expect((await getRecord("referralAnswers", customerId)).referrerCustomerId).toBe(referrer.id);
});

test("accepting a friend who is already a customer adds only the answer", async () => {
  const { owner, addLead, addCustomer } = await createReferralFixture(backend);
  const customer = await addCustomer(FRIEND_CUSTOMER);

  expect(await owner.acceptLead({ leadId: await addLead() })).toEqual({
    customerId: customer.id,
    isNewCustomer: false,
    referralOutcome: "recorded",
  });
});

test("accepting a friend who has already answered keeps the first answer", async () => {
  const { owner, addLead, addCustomer, getRecord } = await createReferralFixture(backend);
  const { id: customerId } = await addCustomer(FRIEND_CUSTOMER);
  await owner.addReferralAnswer({ customerId, referrerText: "A flyer" });

  const { referralOutcome } = await owner.acceptLead({ leadId: await addLead() });

  expect(referralOutcome).toBe("already_answered");
  expect((await getRecord("referralAnswers", customerId)).referrerText).toBe("A flyer");
});

test.each([
  ["name and number", { name: "Maria Okafor", contact: "(503) 555-0118" }],
  ["number", { contact: "(503) 555-0118" }],
  ["name", { name: "maria okafor" }],
])("credits nobody for a lead with the referrer's own %s", async (_, fields) => {
  const { owner, addLead, listRecords } = await createReferralFixture(backend);

  const { referralOutcome } = await owner.acceptLead({ leadId: await addLead(fields) });

  expect(referralOutcome).toBe("self_referral");
  expect(await listRecords("referralAnswers")).toEqual([]);
});

test("credits the record that the referrer was merged into", async () => {
  const { owner, referrer, addLead, addCustomer, getRecord } = await createReferralFixture(backend);
  const leadId = await addLead();
  const target = await addCustomer({ name: "Maria A. Okafor" });
  await owner.mergeCustomers({ sourceCustomerId: referrer.id, targetCustomerId: target.id });

  const { customerId } = await owner.acceptLead({ leadId });

  expect((await getRecord("referralAnswers", customerId)).referrerCustomerId).toBe(target.id);
});

test("dismissing creates no customer and clears the card from Home", async () => {
  const { owner, addLead, getSummary } = await createReferralFixture(backend);

  await owner.dismissLead({ leadId: await addLead() });

  expect(await getSummary()).toMatchObject({ customerCount: 1, pendingLeadCount: 0 });
});

test.each(["acceptLead", "dismissLead"])(
  "%s keeps none of the friend's personal data in the lead",
  async (operationName) => {
    const { owner, addLead, listRecords } = await createReferralFixture(backend);

    await owner[operationName]({ leadId: await addLead() });

    expect(JSON.stringify(await listRecords("leads"))).not.toMatch(/Nina B|5550171|Leaky/);
  },
);

test("refuses a lead that was already handled", async () => {
  const { owner, addLead } = await createReferralFixture(backend);
  const leadId = await addLead();
  await owner.dismissLead({ leadId });

  await expect(owner.acceptLead({ leadId })).rejects.toMatchObject({
    details: { reason: "lead_handled" },
  });
});

test("erasing a customer deletes their pending lead", async () => {
  const { owner, addLead, addCustomer, listRecords } = await createReferralFixture(backend);
  const customer = await addCustomer(FRIEND_CUSTOMER);
  await addLead();

  await owner.eraseCustomer({ customerId: customer.id });

  expect(await listRecords("leads")).toEqual([]);
});

test("erases a customer who sent the contact form of their own referral link", async () => {
  const { owner, referrer, addLead, listRecords } = await createReferralFixture(backend);
  await addLead({ name: referrer.name, contact: referrer.phone });

  await owner.eraseCustomer({ customerId: referrer.id });

  expect(await listRecords("leads")).toEqual([]);
});
