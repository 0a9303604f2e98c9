import { DEFAULT_NOTIFICATION_SETTINGS } from "sentby-functions/contracts/notificationSettings.js";
import {
  FOLLOWER_PAGE_SIZE,
  notifyFollowers,
  resumeFanOutJobs,
} from "sentby-functions/followers/notifyFollowers.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock, services, pushService, createEmptyBusinessFixture, createUser } = backend;
const { firestore } = services;

const TIP = { type: "tip", title: "Find your shutoff", body: "It is near the meter." };

async function createFollowedFixture() {
  const fixture = await createEmptyBusinessFixture();
  const { owner, businessId } = fixture;
  const follower = (await createUser()).withBusiness(businessId);
  await follower.followBusiness();
  const { contentId } = await owner.createContent(TIP);
  return {
    ...fixture,
    follower,
    contentId,
    runTrigger: (overrides) =>
      notifyFollowers({ ...services, ...overrides }, { businessId, contentId }),
    listInbox: () => backend.listDocuments(`users/${follower.userId}/notifications`),
  };
}

function saveSettings({ userId }, changes) {
  const notificationSettings = { ...DEFAULT_NOTIFICATION_SETTINGS, ...changes };
  return firestore.doc(`users/${userId}`).update({ notificationSettings });
}

/** Adds users whose ids sort after every generated id, and returns the ids. */
async function addFollowers(businessId, followerCount) {
  const userIds = Array.from({ length: followerCount }, (_, index) => `~${businessId}-${index}`);
  const batch = firestore.batch();
  for (const userId of userIds) {
    const notificationSettings = DEFAULT_NOTIFICATION_SETTINGS;
    batch.set(firestore.doc(`users/${userId}`), { notificationSettings });
    batch.set(firestore.doc(`businesses/${businessId}/followers/${userId}`), { userId });
  }
  await batch.commit();
  return userIds.sort();
}

function listRecipientIds(contentId) {
  return pushService.sentMessages
    .filter(({ payload }) => payload.refId === contentId)
    .map(({ userId }) => userId);
}

describe("following", () => {
  test("counts a follower once and creates no customer", async () => {
    const { follower, getSummary, listRecords } = await createFollowedFixture();

    await follower.followBusiness();

    expect(await getSummary()).toMatchObject({ followerCount: 1 });
    expect(await listRecords("customers")).toEqual([]);
  });

  test("uncounts a follower once", async () => {
    const { follower, getSummary } = await createFollowedFixture();
    await follower.unfollowBusiness();

    await follower.unfollowBusiness();

    expect(await getSummary()).toMatchObject({ followerCount: 0 });
  });

  test("lists only the public fields of the caller's followed businesses", async () => {
    const { follower, businessId } = await createFollowedFixture();
    await createFollowedFixture();

    expect(await follower.listFollowedBusinesses()).toEqual({
      businesses: [{ businessId, name: "Cedar Plumbing", category: "plumber", logoUrl: null }],
      nextCursor: null,
    });
  });

  test("pages through businesses that were followed at the same instant", async () => {
    const user = await createUser();
    const businessIds = Array.from({ length: 23 }, (_, index) => `paged-${10 + index}`);
    clock.setNow(Date.now());
    for (const businessId of businessIds) {
      const business = { name: businessId, category: "plumber", logoUrl: null };
      await firestore.doc(`businesses/${businessId}`).set(business);
      await user.followBusiness({ businessId });
    }

    const firstPage = await user.listFollowedBusinesses();
    const secondPage = await user.listFollowedBusinesses({ cursor: firstPage.nextCursor });

    const businesses = [...firstPage.businesses, ...secondPage.businesses];
    expect(businesses.map(({ businessId }) => businessId)).toEqual(businessIds);
  });
});

describe("fan-out", () => {
  test("puts a notification in the inbox of a follower who opted in", async () => {
    const { runTrigger, listInbox, businessId, contentId } = await createFollowedFixture();

    await runTrigger();

    expect(await listInbox()).toMatchObject([
      {
        kind: "content",
        title: TIP.title,
        body: "New tip from Cedar Plumbing",
        businessId,
        refId: contentId,
      },
    ]);
  });

  test.each([
    ["turned the type off", (follower) => saveSettings(follower, { tip: false })],
    [
      "muted the business",
      (follower) => saveSettings(follower, { mutedBusinessIds: [follower.businessId] }),
    ],
    ["unfollowed", (follower) => follower.unfollowBusiness()],
    ["no longer exists", ({ userId }) => firestore.doc(`users/${userId}`).delete()],
  ])("skips a follower who %s", async (_, optOut) => {
    const { follower, runTrigger } = await createFollowedFixture();
    await optOut(follower);

    await runTrigger();

    expect(pushService.sentMessages).toEqual([]);
  });

  test("notifies a follower who turned off only other types and businesses", async () => {
    const { follower, runTrigger, listInbox } = await createFollowedFixture();
    await saveSettings(follower, { deal: false, mutedBusinessIds: ["other-business"] });

    await runTrigger();

    expect(await listInbox()).toHaveLength(1);
  });

  test("sends once for a repeated trigger", async () => {
    const { runTrigger } = await createFollowedFixture();
    await runTrigger();

    await runTrigger();

    expect(pushService.sentMessages).toHaveLength(1);
  });

  test("sends once for concurrent triggers", async () => {
    const { runTrigger } = await createFollowedFixture();

    await Promise.all([runTrigger(), runTrigger()]);

    expect(pushService.sentMessages).toHaveLength(1);
  });

  test("starts no fan-out for an edit of a live item", async () => {
    const { owner, contentId, runTrigger, listRecords } = await createFollowedFixture();
    await runTrigger();

    await owner.updateContent({ contentId, title: "Find your valve" });

    expect(await listRecords("fanOutJobs")).toEqual([]);
  });

  test("sends nothing for an item that was deleted before its trigger", async () => {
    const { owner, contentId, runTrigger } = await createFollowedFixture();
    await owner.deleteContent({ contentId });

    await runTrigger();

    expect(pushService.sentMessages).toEqual([]);
  });

  test("resumes at the unfinished page after a crash, with one notification in each inbox", async () => {
    const { businessId, contentId, runTrigger } = await createFollowedFixture();
    const secondPageIds = (await addFollowers(businessId, FOLLOWER_PAGE_SIZE + 2)).slice(-3);
    const crashingPushService = {
      async send(userId, payload) {
        if (userId === secondPageIds.at(-1)) throw new Error("The worker crashed");
        await pushService.send(userId, payload);
      },
    };
    await expect(runTrigger({ pushService: crashingPushService })).rejects.toThrow("crashed");
    clock.advance({ minutes: 3 });

    await backend.runScheduledJobs();

    const inboxes = await firestore.collectionGroup("notifications").get();
    const notifications = inboxes.docs.filter((document) => document.get("refId") === contentId);
    expect(notifications).toHaveLength(FOLLOWER_PAGE_SIZE + 3);
    const firstPageIds = listRecipientIds(contentId).filter((id) => !secondPageIds.includes(id));
    expect(firstPageIds).toHaveLength(FOLLOWER_PAGE_SIZE);
  });

  test("leaves a job alone while another worker holds its lease", async () => {
    const { contentId, runTrigger } = await createFollowedFixture();
    const overlappingPushService = { send: () => resumeFanOutJobs(services) };

    await runTrigger({ pushService: overlappingPushService });

    expect(listRecipientIds(contentId)).toEqual([]);
  });
});

describe("PushService", () => {
  test("delivers the valid sends of a batch that has an invalid one", async () => {
    const { userId } = await createUser();

    const results = await Promise.allSettled([
      pushService.send(userId, { id: "invalid", title: undefined }),
      pushService.send(userId, { id: "valid", title: "Hello" }),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
    expect(await backend.listDocuments(`users/${userId}/notifications`)).toMatchObject([
      { id: "valid" },
    ]);
  });
});
