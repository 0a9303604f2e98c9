import { createPermissions } from "sentby-functions/contracts/access.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const { clock } = backend;

/** Creates a business and a user who has a pending invitation to it. */
async function createInvitationFixture(permissionNames) {
  const fixture = await backend.createEmptyBusinessFixture();
  const invitee = (await backend.createUser()).withBusiness(fixture.businessId);
  const { membershipId } = await inviteContact(fixture.owner, invitee.contact, permissionNames);
  const getInvitation = () => fixture.getRecord("memberships", membershipId);
  return { ...fixture, invitee, membershipId, getInvitation };
}

describe("inviting", () => {
  test("stores an invitation that lasts 7 days", async () => {
    clock.setNow("2027-03-01T10:00:00Z");

    const { invitee, getInvitation } = await createInvitationFixture();

    expect(await getInvitation()).toMatchObject({
      status: "invited",
      inviteContact: invitee.contact,
      invitedByName: "Olivia Grant",
      expiresAt: new Date("2027-03-08T10:00:00Z"),
    });
  });

  test("completes the team setup step", async () => {
    const { getBusiness } = await createInvitationFixture();

    expect((await getBusiness()).setupSteps.team).toBe(true);
  });

  test("rejects a contact that is neither an email nor a phone number", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await expect(inviteContact(owner, "555-01")).rejects.toMatchObject({
      details: { reason: "invalid_input", fieldName: "contact" },
    });
  });

  test("rejects another spelling of a contact that has a pending invitation", async () => {
    const { owner, invitee } = await createInvitationFixture();

    await expect(inviteContact(owner, invitee.contact.toUpperCase())).rejects.toMatchObject({
      details: { reason: "already_invited" },
    });
  });

  test("rejects the contact of a member", async () => {
    const { owner, addMember } = await backend.createEmptyBusinessFixture();
    const member = await addMember();

    await expect(inviteContact(owner, member.contact)).rejects.toMatchObject({
      details: { reason: "already_member" },
    });
  });

  test("rejects a permission that the inviting pro lacks", async () => {
    const { addMember } = await backend.createEmptyBusinessFixture();
    const manager = await addMember({ permissionNames: ["manageTeam"] });

    await expect(inviteContact(manager, createUniqueEmail(), ["publish"])).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("lets a pro pass on a permission that they have", async () => {
    const { addMember, getRecord } = await backend.createEmptyBusinessFixture();
    const manager = await addMember({ permissionNames: ["manageTeam", "publish"] });

    const { membershipId } = await inviteContact(manager, createUniqueEmail(), ["publish"]);

    const { permissions } = await getRecord("memberships", membershipId);
    expect(permissions).toEqual(createPermissions(["publish"]));
  });

  test("rejects the 31st invitation of a business in an hour", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    for (let index = 0; index < 30; index += 1) await inviteContact(owner, createUniqueEmail());

    await expect(inviteContact(owner, createUniqueEmail())).rejects.toMatchObject({
      details: { reason: "rate_limited" },
    });
  });

  test("rejects the sixth message to one contact in an hour", async () => {
    const { owner, membershipId } = await createInvitationFixture();
    for (let index = 0; index < 4; index += 1) await owner.resendInvitation({ membershipId });

    await expect(owner.resendInvitation({ membershipId })).rejects.toMatchObject({
      details: { reason: "rate_limited" },
    });
  });
});

describe("answering", () => {
  test("makes the invitee an active pro with the invitation's permissions", async () => {
    const { invitee, getRecord } = await createInvitationFixture(["publish"]);

    await invitee.acceptInvitation();

    expect(await getRecord("memberships", invitee.userId)).toMatchObject({
      status: "active",
      role: "pro",
      displayName: "Pat Morgan",
      permissions: createPermissions(["publish"]),
    });
  });

  test("deletes the accepted invitation", async () => {
    const { invitee, getInvitation } = await createInvitationFixture();

    await invitee.acceptInvitation();

    expect(await getInvitation()).toBeNull();
  });

  test.each([
    ["(503) 555-0171", "+1 503.555.0171"],
    ["Sam <Sam.Reed@Example.com>", " sam.reed@example.COM"],
  ])("matches an invitation to %s with a sign-in as %s", async (invitedText, signInText) => {
    const { owner, businessId, getRecord } = await backend.createEmptyBusinessFixture();
    await inviteContact(owner, invitedText);
    const invitee = await backend.createUser({ contact: signInText });

    await invitee.acceptInvitation({ businessId });

    expect((await getRecord("memberships", invitee.userId)).status).toBe("active");
  });

  test("rejects a user whose contact was not invited", async () => {
    const { businessId } = await createInvitationFixture();
    const stranger = await backend.createUser();

    await expect(stranger.acceptInvitation({ businessId })).rejects.toMatchObject({
      details: { reason: "not_found" },
    });
  });

  test("marks a declined invitation", async () => {
    const { invitee, getInvitation } = await createInvitationFixture();

    await invitee.declineInvitation();

    expect((await getInvitation()).status).toBe("declined");
  });

  test("rejects accepting after declining", async () => {
    const { invitee } = await createInvitationFixture();
    await invitee.declineInvitation();

    await expect(invitee.acceptInvitation()).rejects.toMatchObject({
      details: { reason: "not_found" },
    });
  });

  test("rejects accepting a revoked invitation", async () => {
    const { owner, invitee, membershipId } = await createInvitationFixture();
    await owner.revokeInvitation({ membershipId });

    await expect(invitee.acceptInvitation()).rejects.toMatchObject({
      details: { reason: "not_found" },
    });
  });

  test("does not revoke a member", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await expect(owner.revokeInvitation({ membershipId: owner.userId })).rejects.toMatchObject({
      details: { reason: "not_found" },
    });
  });

  test("keeps the role of an owner who accepts an invitation to a contact added later", async () => {
    const { owner, getRecord } = await backend.createEmptyBusinessFixture();
    await inviteContact(owner, "503-555-0172");
    await backend.services.firestore.doc(`users/${owner.userId}`).update({ phone: "+15035550172" });

    await owner.acceptInvitation();

    expect((await getRecord("memberships", owner.userId)).role).toBe("owner");
  });
});

describe("expiry", () => {
  test("rejects accepting after 7 days, before the scheduled job has run", async () => {
    const { invitee } = await createInvitationFixture();
    clock.advance({ days: 7 });

    await expect(invitee.acceptInvitation()).rejects.toMatchObject({
      details: { reason: "invitation_expired" },
    });
  });

  test.each([
    [6, "invited"],
    [7, "expired"],
  ])("after %i days the scheduled job leaves the status %s", async (days, expectedStatus) => {
    const { getInvitation } = await createInvitationFixture();
    clock.advance({ days });

    await backend.runScheduledJobs();

    expect((await getInvitation()).status).toBe(expectedStatus);
  });

  test("gives a resent invitation 7 more days", async () => {
    const { owner, invitee, membershipId, getRecord } = await createInvitationFixture();
    clock.advance({ days: 8 });
    await owner.resendInvitation({ membershipId });
    clock.advance({ days: 6 });

    await invitee.acceptInvitation();

    expect((await getRecord("memberships", invitee.userId)).status).toBe("active");
  });

  test("rejects a pro who resends an invitation with a permission that they lack", async () => {
    const { addMember, membershipId } = await createInvitationFixture(["publish"]);
    const manager = await addMember({ permissionNames: ["manageTeam"] });

    await expect(manager.resendInvitation({ membershipId })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("replaces an expired invitation when its contact is invited again", async () => {
    const { owner, invitee, getInvitation } = await createInvitationFixture();
    clock.advance({ days: 8 });

    await inviteContact(owner, invitee.contact, ["confirmDeals"]);

    expect(await getInvitation()).toMatchObject({
      status: "invited",
      permissions: createPermissions(["confirmDeals"]),
    });
  });
});
