import { jest } from "@jest/globals";
import { notifyTeam } from "sentby-functions/reviews/notificationJobs.js";
import { createConsumer } from "../../support/samples/sampleRecords.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock, mailer, services } = backend;

/** No trigger fires in a test's project, so the review's job stays queued until `runTrigger`. */
async function createQueuedJobFixture() {
  const fixture = await backend.createEmptyBusinessFixture();
  const { businessId, owner } = fixture;
  const consumer = await createConsumer(fixture);
  const { reviewId } = await consumer.leaveReview({ stars: 5, text: "Spotless kitchen." });
  return {
    ...fixture,
    reviewId,
    runTrigger: () => notifyTeam(services, { businessId, reviewId }),
    listInbox: () => backend.listDocuments(`users/${owner.userId}/notifications`),
    listEmails: () => mailer.sentMessages.filter(({ to }) => to === owner.contact),
  };
}

afterEach(() => jest.restoreAllMocks());

test("answers the reviewer before the team is emailed", async () => {
  const { listEmails } = await createQueuedJobFixture();

  expect(listEmails()).toEqual([]);
});

test("deletes a finished job", async () => {
  const { runTrigger, listRecords } = await createQueuedJobFixture();

  await runTrigger();

  expect(await listRecords("reviewNotificationJobs")).toEqual([]);
});

test("notifies once when the trigger repeats", async () => {
  const { runTrigger, listEmails, listInbox } = await createQueuedJobFixture();
  await runTrigger();

  await runTrigger();

  expect(listEmails()).toHaveLength(1);
  expect(await listInbox()).toHaveLength(1);
});

test("notifies once when two triggers overlap", async () => {
  const { runTrigger, listEmails, listInbox } = await createQueuedJobFixture();

  await Promise.all([runTrigger(), runTrigger()]);

  expect(listEmails()).toHaveLength(1);
  expect(await listInbox()).toHaveLength(1);
});

test("the scheduled run notifies when the trigger never arrived", async () => {
  const { listEmails, listInbox } = await createQueuedJobFixture();
  clock.advance({ minutes: 3 });

  await backend.runScheduledJobs();

  expect(listEmails()).toHaveLength(1);
  expect(await listInbox()).toHaveLength(1);
});

test("the scheduled run finishes a job whose worker failed after the pushes", async () => {
  const { runTrigger, listEmails, listInbox } = await createQueuedJobFixture();
  jest.spyOn(services.firestore, "runTransaction").mockRejectedValueOnce(new Error("Worker ended"));
  await expect(runTrigger()).rejects.toThrow("Worker ended");
  clock.advance({ minutes: 3 });

  await backend.runScheduledJobs();

  expect(listEmails()).toHaveLength(1);
  expect(await listInbox()).toHaveLength(1);
});

test("leaves the name and text of a customer erased meanwhile out of the email", async () => {
  const { owner, reviewId, getRecord, runTrigger, listEmails } = await createQueuedJobFixture();
  await owner.eraseCustomer({ customerId: (await getRecord("reviews", reviewId)).customerId });

  await runTrigger();

  expect(listEmails()[0].text).not.toMatch(/Priya|Spotless/);
});
