import { createPermissions } from "sentby-functions/contracts/access.js";
import { demoUsers } from "./logins.js";

export async function seedTeam({ backend, getClient, setDaysAgo }) {
  const owner = await getClient(demoUsers.owner);

  function inviteContact(contact, permissionNames) {
    return owner.inviteMember({ contact, permissions: createPermissions(permissionNames) });
  }

  async function addMember(user, permissionNames) {
    await inviteContact(user.contact, permissionNames);
    const invitee = await backend.signIn(user);
    await invitee.acceptInvitation({ businessId: owner.businessId });
  }

  setDaysAgo(372);
  await addMember(demoUsers.fieldPro, ["requestReviews", "confirmDeals"]);
  setDaysAgo(366);
  await addMember(demoUsers.officePro, [
    "requestReviews",
    "confirmDeals",
    "approveReviews",
    "publish",
  ]);
  setDaysAgo(2);
  await inviteContact("marcus@sentby.test", ["requestReviews"]);
}
