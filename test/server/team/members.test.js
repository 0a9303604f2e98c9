import { createPermissions, isOwner } from "sentby-functions/contracts/access.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const FORBIDDEN = { code: "permission-denied" };

/** Creates a business with a `manager`, who has manageTeam and publish, and a `pro`. */
async function createTeamFixture() {
  const fixture = await backend.createEmptyBusinessFixture();
  const manager = await fixture.addMember({ permissionNames: ["manageTeam", "publish"] });
  const pro = await fixture.addMember({ permissionNames: ["requestReviews"] });
  const getMembership = ({ userId }) => fixture.getRecord("memberships", userId);
  return { ...fixture, manager, pro, getMembership };
}

function setPermission(actor, { userId }, permissionName, isGranted) {
  return actor.setMemberPermission({ membershipId: userId, permissionName, isGranted });
}

describe("permissions", () => {
  test("grants one permission and keeps the others", async () => {
    const { manager, pro, getMembership } = await createTeamFixture();

    await setPermission(manager, pro, "publish", true);

    const expectedPermissions = createPermissions(["requestReviews", "publish"]);
    expect((await getMembership(pro)).permissions).toEqual(expectedPermissions);
  });

  test("applies a withdrawn permission to the member's next call", async () => {
    const { owner, pro } = await createTeamFixture();
    await setPermission(owner, pro, "requestReviews", false);

    await expect(pro.createCustomer({ name: "Dana Reyes" })).rejects.toMatchObject(FORBIDDEN);
  });

  test("changes the permissions of an invitation", async () => {
    const { owner, getRecord } = await backend.createEmptyBusinessFixture();
    const { membershipId } = await inviteContact(owner, createUniqueEmail(), []);

    await owner.setMemberPermission({ membershipId, permissionName: "publish", isGranted: true });

    expect((await getRecord("memberships", membershipId)).permissions.publish).toBe(true);
  });

  test("rejects a pro who grants a permission that they lack", async () => {
    const { manager, pro } = await createTeamFixture();

    await expect(setPermission(manager, pro, "confirmDeals", true)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test("rejects a pro who changes their own permissions", async () => {
    const { manager } = await createTeamFixture();

    await expect(setPermission(manager, manager, "publish", false)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test("rejects withdrawing a permission from an owner", async () => {
    const { owner, addMember } = await backend.createEmptyBusinessFixture();
    const otherOwner = await addMember({ role: "owner" });

    await expect(setPermission(owner, otherOwner, "publish", false)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test.each([
    ["setMemberPermission", { permissionName: "publish", isGranted: false }],
    ["setMemberListed", { listed: false }],
    ["removeMember", {}],
  ])("rejects a pro who calls %s on an owner", async (operationName, input) => {
    const { owner, manager } = await createTeamFixture();

    const callPromise = manager[operationName]({ membershipId: owner.userId, ...input });

    await expect(callPromise).rejects.toMatchObject(FORBIDDEN);
  });
});

describe("ownership", () => {
  test("makes a member an owner", async () => {
    const { owner, pro, getMembership } = await createTeamFixture();

    await owner.makeOwner({ membershipId: pro.userId });

    expect(isOwner(await getMembership(pro))).toBe(true);
  });

  test("does not make an invitee an owner", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const { membershipId } = await inviteContact(owner, createUniqueEmail());

    await expect(owner.makeOwner({ membershipId })).rejects.toMatchObject({ code: "not-found" });
  });

  test.each(["leaveBusiness", "removeMember"])("rejects %s for the last owner", async (name) => {
    const { owner } = await createTeamFixture();

    await expect(owner[name]({ membershipId: owner.userId })).rejects.toMatchObject({
      details: { reason: "last_owner" },
    });
  });

  test("lets an owner leave when another owner remains", async () => {
    const { owner, pro, getMembership } = await createTeamFixture();
    await owner.makeOwner({ membershipId: pro.userId });

    await owner.leaveBusiness();

    expect((await getMembership(owner)).status).toBe("removed");
  });

  test("keeps one owner when two owners remove each other at once", async () => {
    const { owner, addMember, listRecords } = await backend.createEmptyBusinessFixture();
    const otherOwner = await addMember({ role: "owner" });

    await Promise.allSettled([
      owner.removeMember({ membershipId: otherOwner.userId }),
      otherOwner.removeMember({ membershipId: owner.userId }),
    ]);

    expect((await listRecords("memberships")).filter(isOwner)).toHaveLength(1);
  });

  test("keeps one owner when two owners leave at once", async () => {
    const { owner, addMember, listRecords } = await backend.createEmptyBusinessFixture();
    const otherOwner = await addMember({ role: "owner" });

    await Promise.allSettled([owner.leaveBusiness(), otherOwner.leaveBusiness()]);

    expect((await listRecords("memberships")).filter(isOwner)).toHaveLength(1);
  });
});

describe("removal", () => {
  test("ends a removed member's access", async () => {
    const { manager, pro } = await createTeamFixture();
    await manager.removeMember({ membershipId: pro.userId });

    await expect(pro.createCustomer({ name: "Dana Reyes" })).rejects.toMatchObject(FORBIDDEN);
  });

  test("lets a pro without manageTeam leave", async () => {
    const { pro, getMembership } = await createTeamFixture();

    await pro.leaveBusiness();

    expect((await getMembership(pro)).status).toBe("removed");
  });

  test("readmits a removed owner as a pro with the new invitation's permissions", async () => {
    const { owner, addMember, getRecord } = await backend.createEmptyBusinessFixture();
    const formerOwner = await addMember({ role: "owner" });
    await owner.removeMember({ membershipId: formerOwner.userId });
    await inviteContact(owner, formerOwner.contact, ["publish"]);

    await formerOwner.acceptInvitation();

    expect(await getRecord("memberships", formerOwner.userId)).toMatchObject({
      status: "active",
      role: "pro",
      permissions: createPermissions(["publish"]),
    });
  });

  test("revokes an invitation to the removed member's other contact", async () => {
    const { owner, manager } = await createTeamFixture();
    await inviteContact(manager, "503-555-0173", ["manageTeam"]);
    const userReference = backend.services.firestore.doc(`users/${manager.userId}`);
    await userReference.update({ phone: "+15035550173" });

    await owner.removeMember({ membershipId: manager.userId });

    await expect(manager.acceptInvitation()).rejects.toMatchObject({ code: "not-found" });
  });
});
