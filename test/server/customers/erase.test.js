import { LINK_COLLECTION_NAMES } from "sentby-functions/customers/customerReferences.js";
import { findOrCreateReferralLink } from "sentby-functions/leads/referralLinks.js";
import { submitLead } from "sentby-functions/leads/submitLead.js";
import { completeClaim, sendClaimCode } from "sentby-functions/redemptions/webClaims.js";
import { submitReview } from "sentby-functions/reviews/submitReview.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { createCustomerFixture } from "../../support/server/customerFixtures.js";
import { interruptTransactions } from "../../support/server/interruptTransactions.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock, services } = backend;

const NAME = "Marisol Okonkwo";
const PHONE = "503-555-0118";
const REVIEW_TEXT = "Unclogged the drain at 12 Juniper Lane.";

/** Returns every document under the business, and its links, as lines of path and fields. */
async function dumpDocuments(businessId) {
  const { firestore } = services;
  const queries = [
    ...(await firestore.doc(`businesses/${businessId}`).listCollections()),
    ...LINK_COLLECTION_NAMES.map((name) =>
      firestore.collection(name).where("businessId", "==", businessId),
    ),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map((document) => `${document.ref.path} ${JSON.stringify(document.data())}`),
  );
}

async function createEraseFixture() {
  const fixture = await createCustomerFixture(backend);
  const email = createUniqueEmail();
  const customer = await fixture.addCustomer({ name: NAME, phone: PHONE, email });
  const pattern = new RegExp(`marisol|okonkwo|555.?0118|${email}|juniper`, "i");
  return {
    ...fixture,
    customer,
    erase: () => fixture.owner.eraseCustomer({ customerId: customer.id }),
    listPersonalData: async () =>
      (await dumpDocuments(fixture.businessId)).filter((line) => pattern.test(line)),
  };
}

async function addReviewHistory({ owner, customer, sendRequest }) {
  const fields = { stars: 4, text: REVIEW_TEXT, referrerText: "Google" };
  const { review } = await submitReview(services, await sendRequest(customer), fields);
  const reviewId = review.id;
  await owner.approveReviewText({ reviewId });
  await owner.saveReviewReply({ reviewId, text: "Thank you, Marisol!" });
  await owner.reportReview({ reviewId, reason: "private_details", details: "Names Juniper Lane" });
  clock.advance({ days: 31 });
  await sendRequest(customer);
}

async function addReferralHistory({ owner, customer, addAnswer }) {
  await addAnswer(PHONE);
  const neighbor = await addAnswer("my neighbor marisol");
  await owner.matchReferralAnswer({ customerId: neighbor.id, referrerCustomerId: customer.id });
  await owner.addThankYouNote({ customerId: customer.id, text: "Sent Marisol flowers" });
}

async function addLead({ businessId, runInBusiness }, referrer, fields) {
  const token = await runInBusiness((scope) => findOrCreateReferralLink(scope, referrer.id));
  await submitLead(services, { token, fields, clientAddress: businessId });
}

async function addLeadHistory(fixture) {
  const friend = await fixture.addCustomer({ name: "Ben Carter" });
  await addLead(fixture, fixture.customer, { name: "Joe Lindqvist", contact: "503-555-0136" });
  await addLead(fixture, friend, { name: NAME, contact: PHONE, message: "Leak on Juniper Lane" });
  await addLead(fixture, friend, { name: "M. Okonkwo", contact: fixture.customer.email });
}

async function addDealHistory({ owner, businessId, customer }) {
  const createDeal = async (title) =>
    (await owner.createContent({ type: "deal", title, body: "For regulars" })).contentId;
  const user = await backend.createUser({ displayName: NAME, contact: customer.email });
  const consumer = user.withBusiness(businessId);
  const { redemptionId } = await consumer.requestRedemption({ contentId: await createDeal("A") });
  await owner.confirmRedemption({ redemptionId });

  const claim = {
    businessId,
    contentId: await createDeal("B"),
    name: NAME,
    contact: customer.email,
  };
  await sendClaimCode(services, claim, businessId);
  const [code] = backend.mailer.sentMessages.at(-1).text.match(/\b\d{6}\b/);
  await completeClaim(services, claim, { code, submissionKey: "submission-key" });
}

/** The customer appears in every collection that can refer to one. */
async function createFullHistoryFixture() {
  const fixture = await createEraseFixture();
  for (const addHistory of [addReviewHistory, addReferralHistory, addLeadHistory, addDealHistory]) {
    await addHistory(fixture);
  }
  return fixture;
}

test("leaves no copy of the name, phone, email or review text", async () => {
  const { erase, listPersonalData } = await createFullHistoryFixture();
  expect((await listPersonalData()).length).toBeGreaterThan(20);

  await erase();

  expect(await listPersonalData()).toEqual([]);
});

test("deletes every link to the customer and closes what was waiting on them", async () => {
  const { erase, businessId, customer, getSummary } = await createFullHistoryFixture();
  const listLinkCollections = async () => {
    const lines = (await dumpDocuments(businessId)).filter((line) => line.includes(customer.id));
    return new Set(lines.flatMap((line) => line.match(/\w+Links(?=\/)/) ?? []));
  };
  expect(await listLinkCollections()).toEqual(new Set(["consumerLinks", ...LINK_COLLECTION_NAMES]));

  await erase();

  expect(await listLinkCollections()).toEqual(new Set());
  expect(await getSummary()).toMatchObject({
    pendingRequestCount: 0,
    pendingRedemptionCount: 0,
    pendingLeadCount: 1,
  });
});

test("completes an interrupted erasure when it is repeated", async () => {
  const fixture = await createEraseFixture();
  await addReviewHistory(fixture);
  // Three transactions look for typed answers, and the fourth erases the customer's own record.
  await expect(interruptTransactions(services, 4, fixture.erase)).rejects.toThrow("Interrupted");
  expect(await fixture.getCustomer(fixture.customer)).toMatchObject({ erased: true });

  await fixture.erase();

  expect(await fixture.listPersonalData()).toEqual([]);
});

test("erases an unmatched answer that spells out the name", async () => {
  const { owner, erase, customer, addAnswer, listPersonalData } = await createEraseFixture();
  const { id: customerId } = await addAnswer(NAME);
  await owner.unmatchReferralAnswer({ customerId, referrerCustomerId: customer.id });
  await owner.addReferralAnswer({ customerId: customer.id, referrerText: NAME });

  await erase();

  expect(await listPersonalData()).toEqual([]);
});

test("keeps an unmatched answer that may mean a namesake", async () => {
  const { erase, addCustomer, addAnswer, getRanking } = await createEraseFixture();
  await addCustomer({ name: NAME });
  await addAnswer(NAME);

  await erase();

  expect(await getRanking()).toEqual([[NAME, 1]]);
});

test("erases what came from a merged duplicate", async () => {
  const { owner, erase, customer, addCustomer, addReview, listPersonalData } =
    await createEraseFixture();
  const duplicate = await addCustomer({ name: "M. Okonkwo" });
  await addReview({ customer: duplicate, text: REVIEW_TEXT });
  await owner.mergeCustomers({ sourceCustomerId: duplicate.id, targetCustomerId: customer.id });

  await erase();

  expect(await listPersonalData()).toEqual([]);
});

test("rejects erasing a record that was merged into another", async () => {
  const { owner, erase, customer, addCustomer } = await createEraseFixture();
  const target = await addCustomer({ name: "M. Okonkwo" });
  await owner.mergeCustomers({ sourceCustomerId: customer.id, targetCustomerId: target.id });

  await expect(erase()).rejects.toMatchObject({ details: { reason: "not_found" } });
});

test("keeps the stars in the average and takes the text out of the approval count", async () => {
  const { erase, customer, addReview, getSummary } = await createEraseFixture();
  await addReview({ customer, stars: 2, text: REVIEW_TEXT });

  await erase();

  expect(await getSummary()).toMatchObject({
    customerCount: 0,
    starCounts: { 2: 1 },
    textCounts: { awaiting: 0, none: 1 },
  });
});

test("keeps the referrals that the customer gave and received, without the name", async () => {
  const { owner, erase, customer, addAnswer, getRanking } = await createEraseFixture();
  await owner.addReferralAnswer({ customerId: customer.id, referrerText: "Google" });
  await addAnswer(customer);

  await erase();

  expect(await getRanking()).toEqual([
    ["Erased customer", 1],
    ["Google", 1],
  ]);
});

test("keeps an opt-out in force for a customer who is added again", async () => {
  const { erase, customer, optOut, addCustomer, sendRequest } = await createEraseFixture();
  await optOut(customer.email);
  await erase();

  const resultPromise = sendRequest(await addCustomer({ name: NAME, phone: PHONE }), "sms");

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "opted_out" } });
});
