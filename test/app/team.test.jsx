import { configureStore } from "@reduxjs/toolkit";
import { renderHook, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { createPermissions } from "sentby-functions/contracts/access.js";
import { createFakeServices } from "../../dev/fakes/app/createFakeServices";
import { useTextDraft } from "../../src/screens/signed-in/Team/mutations";
import { ServicesContext } from "../../src/services/ServicesContext";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressSwitch, waitForRoute } from "../support/app/interactions";
import { renderApp, TABLET_WINDOW } from "../support/app/renderApp";

describe("team", () => {
  test("invites the chosen address of a phone contact with the chosen permissions", async () => {
    const { owner, listRecords } = await backend.createEmptyBusinessFixture();
    const device = createFakeServices();
    device.contacts.setPermission("granted");
    await renderApp({ client: owner, route: "Team", device });

    await screen.findByText("Work with others?");
    await pressButton("Invite someone");
    await pressButton("From contacts");
    await pressButton("(503) 555-0188");
    await pressSwitch("Publish");
    await pressButton("Send invitation");

    await screen.findByText("Pending");
    expect(await listRecords("memberships")).toContainEqual(
      expect.objectContaining({
        inviteContact: "+15035550188",
        permissions: createPermissions(["requestReviews", "publish"]),
      }),
    );
  });

  test("resends an invitation whose message failed, beside the list on a tablet", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const contact = backend.createUniqueEmail();
    backend.services.mailer.sendError = new Error("SMTP is down");
    await owner.inviteMember({ contact, permissions: {} });
    backend.services.mailer.reset();
    await renderApp({ client: owner, route: "Team", window: TABLET_WINDOW });

    await userEvent.press(await screen.findByText("Not sent"));
    await pressButton("Resend invitation");

    await screen.findByText("Invitation renewed for 7 days");
    expect(await backend.listInboxMessages(contact)).toHaveLength(1);
  });

  test("opens the phone's composer for an invitation that the server cannot text", async () => {
    const services = createFakeServices();
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={configureStore({ reducer: () => null })}>{children}</Provider>
      </ServicesContext>
    );
    const { result } = renderHook(useTextDraft, { wrapper });
    const textDraft = { phone: "+15035550171", body: "Olivia invited you" };

    await result.current({ textDraft });

    expect(services.composers.calls).toEqual([{ type: "text", ...textDraft }]);
  });

  test("saves a permission switch", async () => {
    const { owner, addMember, getRecord } = await backend.createEmptyBusinessFixture();
    const { userId: membershipId } = await addMember();
    await renderApp({ client: owner, route: "Member", params: { membershipId } });

    await pressSwitch("Confirm deals");

    await waitFor(async () => {
      const { permissions } = await getRecord("memberships", membershipId);
      expect(permissions).toEqual(createPermissions(["confirmDeals"]));
    });
  });

  test("disables an action in the member's open app when its permission is withdrawn", async () => {
    const { owner, addMember } = await backend.createEmptyBusinessFixture();
    const member = await addMember({ permissionNames: ["manageTeam"] });
    await renderApp({ client: member, route: "InviteMember" });
    await screen.findByRole("button", { name: "Send invitation", disabled: false });

    await owner.setMemberPermission({
      membershipId: member.userId,
      permissionName: "manageTeam",
      isGranted: false,
    });

    await screen.findByText(/You need the “Manage team” permission/);
    expect(screen.getByRole("button", { name: "Send invitation" })).toBeDisabled();
  });

  test("disables Leave team for the only owner, with the reason", async () => {
    const { owner, addMember } = await backend.createEmptyBusinessFixture();
    await addMember();

    await renderApp({ client: owner, route: "Member", params: { membershipId: owner.userId } });

    await screen.findByText(/You’re the only owner/);
    expect(screen.getByRole("button", { name: "Leave team" })).toBeDisabled();
  });

  test("lets an owner leave once there is a second owner", async () => {
    const { owner, addMember } = await backend.createEmptyBusinessFixture();
    await owner.makeOwner({ membershipId: (await addMember()).userId });
    const params = { membershipId: owner.userId };
    const app = await renderApp({ client: owner, route: "Member", params });

    await pressButton("Leave team");
    await pressButton("Leave");

    await waitForRoute(app, "AccountPicker");
  });

  test.each([
    ["manageTeam", 1],
    ["publish", 0],
  ])(
    "removing a member with %s shows %i warnings about invitations",
    async (permissionName, expectedCount) => {
      const { owner, addMember } = await backend.createEmptyBusinessFixture();
      const { userId: membershipId } = await addMember({ permissionNames: [permissionName] });
      await renderApp({ client: owner, route: "Member", params: { membershipId } });

      await pressButton("Remove from team");

      await screen.findByText(/They lose access/);
      expect(screen.queryAllByText(/invitations they sent are revoked/)).toHaveLength(
        expectedCount,
      );
    },
  );

  test("warns a member who manages the team that leaving revokes their invitations", async () => {
    const { addMember } = await backend.createEmptyBusinessFixture();
    const member = await addMember({ permissionNames: ["manageTeam"] });
    await renderApp({ client: member, route: "Member", params: { membershipId: member.userId } });

    await pressButton("Leave team");

    expect(await screen.findByText(/invitations you sent are revoked/)).toBeOnTheScreen();
  });

  test("returns a removed member's open app to the account picker", async () => {
    const { owner, addMember } = await backend.createEmptyBusinessFixture();
    const member = await addMember();
    const app = await renderApp({ client: member, route: "Team" });

    await owner.removeMember({ membershipId: member.userId });

    await waitForRoute(app, "AccountPicker");
  });
});

describe("groups", () => {
  test("requests to join a group near a typed town", async () => {
    const { owner, getRecord } = await backend.createEmptyBusinessFixture();
    const name = `Chamber ${owner.businessId}`;
    const groupId = await backend.addGroup({ name, area: { lat: 43.7, lng: -79.4 } });
    await renderApp({ client: owner, route: "Groups" });

    await pressButton("Find groups nearby");
    await pressButton(/^Search near/);
    await fillField("Town or city", "toronto");
    await pressButton(/^Toronto, Ontario/);
    await pressButton(`Request to join, ${name}`);

    await screen.findByRole("button", { name: `Withdraw, ${name}` });
    expect((await getRecord("groupMemberships", groupId)).status).toBe("requested");
  });
});

describe("deletion", () => {
  test("deletes a business after its name is typed and opens the account picker", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    const app = await renderApp({ client: owner, route: "Settings" });

    await pressButton("Delete Cedar Plumbing");
    await fillField("Type “Cedar Plumbing” to confirm", "cedar plumbing");
    await pressButton("Delete business forever");

    await waitForRoute(app, "AccountPicker");
    expect(await getBusiness()).toBeNull();
  });

  test.each([
    ["past_due", 1],
    ["canceled", 0],
  ])(
    "with a %s plan, shows %i reminders to cancel it",
    async (subscriptionStatus, expectedCount) => {
      const { owner } = await backend.createEmptyBusinessFixture({ subscriptionStatus });

      await renderApp({ client: owner, route: "DeleteBusiness" });

      await screen.findByText("Everything is deleted");
      expect(screen.queryAllByText("Cancel your plan first")).toHaveLength(expectedCount);
    },
  );

  test("keeps a last owner from deleting the account", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await renderApp({ client: owner, route: "DeleteAccount" });

    await screen.findByRole("button", { name: "Add an owner to Cedar Plumbing" });
    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  test("deletes a pro's account and signs out", async () => {
    const { addMember } = await backend.createEmptyBusinessFixture();
    const member = await addMember();
    const app = await renderApp({ client: member, route: "DeleteAccount" });
    await screen.findByRole("button", { name: "Delete my account", disabled: false });

    await pressButton("Delete my account");
    await pressButton("Delete forever");

    await waitForRoute(app, "SignIn");
    expect(await backend.getDocument(`users/${member.userId}`)).toBeNull();
  });
});
