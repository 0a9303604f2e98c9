import { FieldValue } from "firebase-admin/firestore";
import { createPermissions } from "sentby-functions/contracts/access.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const PERMISSION_NAMES = ["manageTeam", "publish"];

/** Creates a business whose `manager` has invited `invitee` with all of their own permissions. */
async function createSentInvitationFixture() {
  const fixture = await backend.createEmptyBusinessFixture();
  const manager = await fixture.addMember({ permissionNames: PERMISSION_NAMES });
  const invitee = (await backend.createUser()).withBusiness(fixture.businessId);
  const { membershipId } = await inviteContact(manager, invitee.contact, PERMISSION_NAMES);
  return { ...fixture, manager, invitee, membershipId };
}

function removeManager({ owner, manager }) {
  return owner.removeMember({ membershipId: manager.userId });
}

function withdrawPermission({ owner, manager }, permissionName) {
  const membershipId = manager.userId;
  return owner.setMemberPermission({ membershipId, permissionName, isGranted: false });
}

test.each([
  ["is removed", removeManager],
  ["leaves", ({ manager }) => manager.leaveBusiness()],
  ["loses manageTeam", (fixture) => withdrawPermission(fixture, "manageTeam")],
  ["deletes their account", ({ manager }) => manager.deleteAccount()],
])("revokes an invitation when its sender %s", async (_, endAccess) => {
  const fixture = await createSentInvitationFixture();

  await endAccess(fixture);

  await expect(fixture.invitee.acceptInvitation()).rejects.toMatchObject({ code: "not-found" });
});

test("takes a permission that the sender loses out of their invitation", async () => {
  const fixture = await createSentInvitationFixture();

  await withdrawPermission(fixture, "publish");

  const { permissions } = await fixture.getRecord("memberships", fixture.membershipId);
  expect(permissions).toEqual(createPermissions(["manageTeam"]));
});

test("keeps another member's invitation", async () => {
  const fixture = await createSentInvitationFixture();
  const { membershipId } = await inviteContact(fixture.owner, createUniqueEmail());

  await removeManager(fixture);

  expect((await fixture.getRecord("memberships", membershipId)).status).toBe("invited");
});

test("keeps an invitation that another member has resent", async () => {
  const fixture = await createSentInvitationFixture();
  const { owner, membershipId, getRecord } = fixture;
  await owner.resendInvitation({ membershipId });

  await removeManager(fixture);

  expect((await getRecord("memberships", membershipId)).status).toBe("invited");
});

test("keeps a member whom the removed member invited", async () => {
  const fixture = await createSentInvitationFixture();
  await fixture.invitee.acceptInvitation();

  await removeManager(fixture);

  expect((await fixture.getRecord("memberships", fixture.invitee.userId)).status).toBe("active");
});

test("keeps the invitation of a member with the same name", async () => {
  const fixture = await createSentInvitationFixture();
  const namesake = await fixture.addMember({ permissionNames: PERMISSION_NAMES });
  const { membershipId } = await inviteContact(namesake, createUniqueEmail(), ["publish"]);

  await removeManager(fixture);

  expect((await fixture.getRecord("memberships", membershipId)).status).toBe("invited");
});

describe("an invitation that version 1.0.0 stored without its sender's id", () => {
  function deleteSenderId({ businessId }, membershipId) {
    return backend.services.firestore
      .doc(`businesses/${businessId}/memberships/${membershipId}`)
      .update({ invitedByUserId: FieldValue.delete() });
  }

  test("can be accepted", async () => {
    const fixture = await createSentInvitationFixture();
    const { invitee, membershipId, getRecord } = fixture;
    await deleteSenderId(fixture, membershipId);

    await invitee.acceptInvitation();

    expect((await getRecord("memberships", invitee.userId)).status).toBe("active");
  });

  test("is revoked when its sender is removed", async () => {
    const fixture = await createSentInvitationFixture();
    await deleteSenderId(fixture, fixture.membershipId);

    await removeManager(fixture);

    await expect(fixture.invitee.acceptInvitation()).rejects.toMatchObject({ code: "not-found" });
  });

  test("is kept when another member is removed", async () => {
    const fixture = await createSentInvitationFixture();
    const { membershipId } = await inviteContact(fixture.owner, createUniqueEmail());
    await deleteSenderId(fixture, membershipId);

    await removeManager(fixture);

    expect((await fixture.getRecord("memberships", membershipId)).status).toBe("invited");
  });
});
