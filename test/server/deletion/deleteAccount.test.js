import { jest } from "@jest/globals";
import { isOwner } from "sentby-functions/contracts/access.js";
import { SAMPLE_JPEG_BASE64 } from "../../../dev/fakes/app/sampleImages.js";
import { createDealFixture } from "../../support/deals.js";
import { findDocumentPaths } from "../../support/server/findDocumentPaths.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const { auth, pushService } = backend.services;

afterEach(() => jest.restoreAllMocks());

/** Creates a `user` who is a member, a former member, a follower and a linked customer. */
async function createActiveUserFixture() {
  const fixture = await createDealFixture(backend);
  const { businessId, contentId } = fixture;
  const employer = await backend.createEmptyBusinessFixture();
  const user = (await employer.addMember()).withBusiness(businessId);
  const { userId } = user;
  await auth.createUser({ uid: userId });

  const formerEmployer = await backend.createEmptyBusinessFixture();
  await inviteContact(formerEmployer.owner, user.contact);
  await user.acceptInvitation({ businessId: formerEmployer.businessId });
  await user.leaveBusiness({ businessId: formerEmployer.businessId });

  await user.followBusiness();
  await user.followGroup({ groupId: await backend.addGroup() });
  await pushService.send(userId, { id: "news", kind: "content", title: "News", businessId });
  await user.submitProblemReport({
    reportId: "report",
    text: "The list is empty",
    screenshotBase64: SAMPLE_JPEG_BASE64,
    recentScreens: ["Home"],
    appVersion: "1.0.0",
  });
  await user.leaveReview({ stars: 5 });
  await user.saveDeal({ contentId });
  await user.requestRedemption({ contentId });
  return { ...fixture, user };
}

async function runFinalPurge() {
  backend.clock.advance({ minutes: 10 });
  await backend.runScheduledJobs();
}

test("leaves nothing that has the user's id, except the record of the final purge", async () => {
  const { user } = await createActiveUserFixture();

  await user.deleteAccount();

  expect(await findDocumentPaths(backend, user.userId)).toEqual([
    expect.stringMatching(/^pendingPurges/),
  ]);
});

test("leaves the user's contact only on the business's customer record", async () => {
  const { user } = await createActiveUserFixture();

  await user.deleteAccount();

  expect(await findDocumentPaths(backend, user.contact.split("@")[0])).toEqual([
    expect.stringMatching(/^businesses\/\w+\/customers\//),
  ]);
});

test("deletes the Auth user", async () => {
  const { user } = await createActiveUserFixture();

  await user.deleteAccount();

  await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

test("corrects the follower count of a followed business", async () => {
  const { user, getSummary } = await createActiveUserFixture();

  await user.deleteAccount();

  expect((await getSummary()).followerCount).toBe(0);
});

test("keeps the user's review", async () => {
  const { user, listRecords } = await createActiveUserFixture();

  await user.deleteAccount();

  expect(await listRecords("reviews")).toHaveLength(1);
});

test("finishes an interrupted deletion in the scheduled job", async () => {
  const { user } = await createActiveUserFixture();
  jest.spyOn(auth, "deleteUsers").mockRejectedValueOnce(new Error("Auth is unavailable"));
  await user.deleteAccount();

  await runFinalPurge();

  expect(await findDocumentPaths(backend, user.userId)).toEqual([]);
});

test("rejects calls with the deleted user's unexpired token", async () => {
  const user = await backend.createUser();
  await user.deleteAccount();

  await expect(user.listAccounts()).rejects.toMatchObject({ code: "unauthenticated" });
});

test("keeps the new account of a contact that signs in again", async () => {
  const user = await backend.createUser();
  await user.deleteAccount();
  const newUser = await backend.createUser({ contact: user.contact });

  await runFinalPurge();

  expect(await newUser.listAccounts()).toEqual({ businesses: [], invitations: [] });
});

describe("an owner", () => {
  test("is told which businesses have no other owner", async () => {
    const { owner, businessId } = await backend.createEmptyBusinessFixture();

    const { businesses } = await owner.listSoleOwnedBusinesses();

    expect(businesses).toEqual([{ businessId, name: "Cedar Plumbing", logoUrl: null }]);
  });

  test("is rejected while they are the last owner", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await expect(owner.deleteAccount()).rejects.toMatchObject({
      details: { reason: "last_owner" },
    });
  });

  test("can delete the account after transferring the business", async () => {
    const { owner, addMember, listRecords } = await backend.createEmptyBusinessFixture();
    const member = await addMember();
    await owner.makeOwner({ membershipId: member.userId });

    await owner.deleteAccount();

    expect(await listRecords("memberships")).toMatchObject([{ id: member.userId, role: "owner" }]);
  });

  test("can delete the account after deleting the business", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    await owner.deleteBusiness({ confirmationName: "Cedar Plumbing" });

    await owner.deleteAccount();

    expect(await backend.getDocument(`users/${owner.userId}`)).toBeNull();
  });

  test("remains when both owners delete their accounts at once", async () => {
    const { owner, addMember, listRecords } = await backend.createEmptyBusinessFixture();
    const otherOwner = await addMember({ role: "owner" });

    await Promise.allSettled([owner.deleteAccount(), otherOwner.deleteAccount()]);

    expect((await listRecords("memberships")).filter(isOwner)).toHaveLength(1);
  });
});
