import { createPermissions } from "sentby-functions/contracts/access.js";
import { addDuration } from "sentby-functions/core/time.js";
import { openOwnBusiness, PHONE_ONLY, pressButton } from "../sceneHelpers.js";

async function openMember({ page, navigate }, name) {
  await navigate("Team");
  await pressButton(page, new RegExp(name));
}

/** Opens a business with an expired, a declined and a failed invitation. */
async function openInvitationStates(context) {
  const { backend } = context;
  const { owner, businessId } = await openOwnBusiness(context, { isEmpty: true });
  const permissions = createPermissions(["requestReviews"]);
  const inviteContact = (contact) => owner.inviteMember({ contact, permissions });

  backend.clock.setNow(addDuration(new Date(), { days: -10 }));
  await inviteContact("503-555-0164");
  backend.clock.reset();
  await inviteContact("rosa@example.com");
  await (await backend.signIn({ contact: "rosa@example.com" })).declineInvitation({ businessId });
  backend.services.mailer.sendError = new Error("SMTP is down");
  await inviteContact("christopher.vandenberg@cedarplumbing.example.com");
  backend.services.mailer.reset();
}

async function findGroupId({ backend }, name) {
  const groups = await backend.listDocuments("groups");
  return groups.find((group) => group.name === name).id;
}

export default [
  { name: "team", show: ({ navigate }) => navigate("Team") },
  { name: "team-member", isPublished: true, show: (context) => openMember(context, "Luis Torres") },
  {
    name: "team-member-remove",
    variants: PHONE_ONLY,
    async show(context) {
      await openMember(context, "Luis Torres");
      await pressButton(context.page, "Remove from team");
    },
  },
  {
    name: "team-member-self",
    login: "fieldPro",
    variants: PHONE_ONLY,
    show: (context) => openMember(context, "Luis Torres"),
  },
  {
    name: "team-member-owner",
    variants: PHONE_ONLY,
    show: (context) => openMember(context, "Nora Lindgren"),
  },
  {
    name: "team-member-offline",
    variants: PHONE_ONLY,
    async show(context) {
      await openMember(context, "June Park");
      await context.waitForIdle();
      await context.setOffline(true);
    },
  },
  {
    name: "team-empty",
    login: "newOwner",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("Team"),
  },
  { name: "team-invite", show: ({ navigate }) => navigate("InviteMember") },
  {
    name: "team-invite-contact",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("InviteMember");
      await page.evaluate(() => globalThis.previewServices.contacts.setPermission("granted"));
      await pressButton(page, "From contacts");
    },
  },
  {
    name: "team-invite-limited",
    login: null,
    variants: PHONE_ONLY,
    async show(context) {
      const permissionNames = ["manageTeam", "requestReviews"];
      const { addMember } = await openOwnBusiness(context, { subscriptionStatus: "past_due" });
      await context.signIn((await addMember({ permissionNames })).contact);
      await context.openAccount("Cedar Plumbing");
      await context.navigate("InviteMember");
    },
  },
  {
    name: "team-invitation-states",
    login: null,
    variants: ["phone-light", "small"],
    async show(context) {
      await openInvitationStates(context);
      await context.navigate("Team");
    },
  },
  {
    name: "team-invitation-failed",
    login: null,
    variants: PHONE_ONLY,
    async show(context) {
      await openInvitationStates(context);
      await openMember(context, "Not sent");
    },
  },
  { name: "groups", show: ({ navigate }) => navigate("Groups") },
  {
    name: "groups-empty",
    login: "newOwner",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("Groups"),
  },
  { name: "groups-find", show: ({ navigate }) => navigate("FindGroups") },
  {
    name: "groups-find-new",
    login: "newOwner",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("FindGroups"),
  },
  {
    name: "groups-find-none",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("FindGroups");
      await pressButton(page, /^Search near/);
      await page.getByLabel("Town or city").fill("boise");
      await pressButton(page, /^Boise, Idaho/);
      await page.getByText("No groups here yet").waitFor();
    },
  },
  {
    name: "groups-web-page",
    isWebPage: true,
    async show(context) {
      const groupId = await findGroupId(context, "Inner Eastside Business Association");
      await context.page.goto(`${context.pagesBaseUrl}/g/${groupId}`);
    },
  },
  { name: "delete-business", show: ({ navigate }) => navigate("DeleteBusiness") },
  {
    name: "delete-account-owner",
    variants: ["phone-light", "small"],
    show: ({ navigate }) => navigate("DeleteAccount"),
  },
  {
    name: "delete-account",
    login: "fieldPro",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("DeleteAccount"),
  },
];
