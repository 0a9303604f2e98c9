import { jest } from "@jest/globals";
import { logger } from "firebase-functions";
import { formatTime } from "sentby-functions/contracts/formatting.js";
import { resumeFanOutJobs } from "sentby-functions/followers/notifyFollowers.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock, mailer, pushService, createEmptyBusinessFixture, createUser } = backend;

const POST = { type: "post", title: "New van", body: "It is blue." };

function parsePacificTime(time) {
  return Date.parse(`2030-01-10T${time}:00-08:00`);
}

beforeEach(() => clock.setNow(parsePacificTime("09:00")));

async function createScheduledFixture(input) {
  const fixture = await createEmptyBusinessFixture();
  const follower = await createUser();
  await follower.followBusiness({ businessId: fixture.businessId });
  const publishAt = parsePacificTime("10:00");
  const { contentId } = await fixture.owner.createContent({ ...POST, publishAt, ...input });
  return {
    ...fixture,
    contentId,
    getContent: () => fixture.getRecord("content", contentId),
    listSends: () => pushService.sentMessages.filter(({ userId }) => userId === follower.userId),
  };
}

/** These tests run no trigger, so the job that resumes fan-outs stands in for it. */
async function runJobsAt(instant) {
  clock.setNow(instant);
  await backend.runScheduledJobs();
  await resumeFanOutJobs(backend.services);
}

test.each([
  ["keeps an item scheduled before its time", "09:59", "scheduled"],
  ["publishes an item at its time", "10:00", "live"],
  ["ends an item at its end", "12:00", "ended"],
])("%s", async (_, time, expectedStatus) => {
  const { getContent } = await createScheduledFixture({ endsAt: parsePacificTime("12:00") });

  await runJobsAt(parsePacificTime(time));

  expect(await getContent()).toMatchObject({ status: expectedStatus });
});

test("notifies nobody of an item that ended before the job ran", async () => {
  const { listSends } = await createScheduledFixture({ endsAt: parsePacificTime("12:00") });

  await runJobsAt(parsePacificTime("13:00"));

  expect(listSends()).toEqual([]);
});

test("does not publish at the old time after rescheduling", async () => {
  const { owner, contentId, getContent } = await createScheduledFixture();
  await owner.publishContent({ contentId, publishAt: parsePacificTime("10:05") });

  await runJobsAt(parsePacificTime("10:00"));

  expect(await getContent()).toMatchObject({ status: "scheduled" });
});

test("publishes once after rescheduling 10:00, 10:05, 10:00", async () => {
  const { owner, contentId, listSends } = await createScheduledFixture();
  await owner.updateContent({ contentId, publishAt: parsePacificTime("10:05") });
  await owner.updateContent({ contentId, publishAt: parsePacificTime("10:00") });

  await runJobsAt(parsePacificTime("10:00"));
  await runJobsAt(parsePacificTime("10:05"));

  expect(listSends()).toHaveLength(1);
});

test("publishes at 7:30 local time after a daylight-saving change", async () => {
  const publishAt = Date.parse("2030-03-11T07:30:00-07:00");
  const { getContent } = await createScheduledFixture({ publishAt });

  await runJobsAt(publishAt);

  const content = await getContent();
  expect(content.status).toBe("live");
  expect(formatTime(content.publishAt, "America/Los_Angeles")).toBe("7:30\u00A0AM");
});

test("publishes once when scheduled runs overlap", async () => {
  const { getSummary, listSends } = await createScheduledFixture();

  await Promise.all([runJobsAt(parsePacificTime("10:00")), runJobsAt(parsePacificTime("10:00"))]);

  expect((await getSummary()).contentCounts).toEqual({ scheduled: 0, live: 1 });
  expect(listSends()).toHaveLength(1);
});

test("sets the status to live and publishAt to now on Publish now", async () => {
  const { owner, contentId, getContent } = await createScheduledFixture();

  await owner.publishContent({ contentId });

  expect(await getContent()).toMatchObject({ status: "live", publishAt: clock.getNow() });
});

test("notifies nobody again at the scheduled time after Publish now", async () => {
  const { owner, contentId, listSends } = await createScheduledFixture();
  await owner.publishContent({ contentId });
  await runJobsAt(parsePacificTime("09:01"));

  await runJobsAt(parsePacificTime("10:00"));

  expect(listSends()).toHaveLength(1);
});

test("rejects Publish now for an item that is already live", async () => {
  const { owner, contentId } = await createScheduledFixture({ publishAt: null });

  await expect(owner.publishContent({ contentId })).rejects.toMatchObject({
    details: { reason: "content_already_published" },
  });
});

describe("with a lapsed subscription", () => {
  async function createHeldFixture(input) {
    const fixture = await createScheduledFixture(input);
    await backend.setSubscriptionStatus(fixture.businessId, "past_due");
    await runJobsAt(parsePacificTime("10:00"));
    const listOwnerInbox = () =>
      backend.listDocuments(`users/${fixture.owner.userId}/notifications`);
    return { ...fixture, listOwnerInbox };
  }

  test("holds a due item and notifies no follower", async () => {
    const { getContent, getSummary, listSends } = await createHeldFixture();

    expect(await getContent()).toMatchObject({ status: "scheduled", isHeld: true });
    expect(await getSummary()).toMatchObject({ heldContentCount: 1 });
    expect(listSends()).toEqual([]);
  });

  test("tells the owner once, by inbox and email", async () => {
    const { owner, contentId, listOwnerInbox } = await createHeldFixture();

    await runJobsAt(parsePacificTime("10:01"));

    expect(await listOwnerInbox()).toMatchObject([{ kind: "content_held", refId: contentId }]);
    expect(mailer.sentMessages).toMatchObject([
      { to: owner.contact, subject: "“New van” is on hold" },
    ]);
  });

  test("tells the owner by inbox while SMTP is down", async () => {
    mailer.sendError = new Error("SMTP is down");

    const { listOwnerInbox } = await createHeldFixture();

    expect(await listOwnerInbox()).toHaveLength(1);
  });

  test("keeps the owner's address out of the log when SMTP refuses it", async () => {
    mailer.sendError = new Error("550 <olivia@example.com>: no such user");
    const errorSpy = jest.spyOn(logger, "error").mockReturnValue();

    await createHeldFixture();

    const logText = errorSpy.mock.calls.join();
    errorSpy.mockRestore();
    expect(logText).toMatch(/^Hold notice failed[^@]*$/);
  });

  test("keeps the item held after the subscription is active again", async () => {
    const { businessId, getContent } = await createHeldFixture();
    await backend.setSubscriptionStatus(businessId, "active");

    await runJobsAt(parsePacificTime("10:01"));

    expect(await getContent()).toMatchObject({ status: "scheduled", isHeld: true });
  });

  test("releases a held item on Publish now", async () => {
    const { owner, businessId, contentId, getSummary } = await createHeldFixture();
    await backend.setSubscriptionStatus(businessId, "active");

    await owner.publishContent({ contentId });

    expect(await getSummary()).toMatchObject({ heldContentCount: 0, contentCounts: { live: 1 } });
  });

  test("ends a held item at its end", async () => {
    const { getSummary } = await createHeldFixture({ endsAt: parsePacificTime("12:00") });

    await runJobsAt(parsePacificTime("12:00"));

    expect(await getSummary()).toMatchObject({ heldContentCount: 0, contentCounts: { ended: 1 } });
  });
});
