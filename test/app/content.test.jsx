import { screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { createFakeServices } from "../../dev/fakes/app/createFakeServices";
import { FLOATING_ACTION_CLEARANCE } from "../../src/components/composites/Screen/FloatingAction";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressSwitch } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";

const DEAL = { type: "deal", title: "$25 off", body: "Any drain." };

async function pickValue(mode, text) {
  await fillField(`Picker ${mode}`, text);
  await pressButton(`Confirm ${mode}`);
}

async function createFollowerFixture() {
  const fixture = await backend.createEmptyBusinessFixture();
  const follower = await backend.createUser();
  await follower.followBusiness({ businessId: fixture.businessId });
  const getSettings = async () =>
    (await backend.getDocument(`users/${follower.userId}`)).notificationSettings;
  return { ...fixture, follower, getSettings };
}

test("publishes a deal with a photo after a preview, lasting through its end date", async () => {
  const { owner, listRecords } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "Publish" });
  await fillField("Title", DEAL.title);
  await fillField(/^Limit/, "1,000");
  await pressButton("Add photo");
  await pressButton("End date");
  await pickValue("date", "2040-01-31");
  await pressButton("Preview and publish");
  await screen.findByText("Until Jan 31, 2040 · 1,000 left");

  await pressButton("Publish");

  expect(await screen.findByRole("tab", { name: "Live, 1", selected: true })).toBeOnTheScreen();
  const [deal] = await listRecords("content");
  expect(deal).toMatchObject({ redemptionLimit: 1000, photoUrl: expect.any(String) });
  expect(deal.endsAt.getTime()).toBe(Date.parse("2040-01-31T23:59:59.999-08:00"));
});

test("keeps 7:30 across a daylight-saving change on a phone in another zone", async () => {
  const { owner, getRecord } = await backend.createEmptyBusinessFixture();
  const publishAt = Date.parse("2040-03-09T07:30:00-08:00");
  const { contentId } = await owner.createContent({ ...DEAL, publishAt });
  const device = createFakeServices();
  device.locale.setLocale({ countryCode: "AU", timeZone: "Australia/Sydney" });
  await renderApp({ client: owner, device, route: "Publish", params: { contentId } });
  await pressButton("Goes live, Mar 9, 2040, 7:30 AM");
  await pickValue("date", "2040-03-12");
  await pressButton("Confirm time");
  await pressButton("Preview and schedule");

  await pressButton("Schedule");

  expect(await screen.findByText("Goes live Mar 12, 2040, 7:30 AM")).toBeOnTheScreen();
  const content = await getRecord("content", contentId);
  expect(content.publishAt.getTime()).toBe(Date.parse("2040-03-12T07:30:00-07:00"));
});

test("shifts no date in a title edit", async () => {
  const { owner, getRecord } = await backend.createEmptyBusinessFixture();
  const dates = { publishAt: 2214000012345, startsAt: 2215000012345, endsAt: 2225000012345 };
  const { contentId } = await owner.createContent({ ...DEAL, ...dates });
  await renderApp({ client: owner, route: "Posts" });
  await pressButton("Edit");
  await fillField("Title", "$30 off");

  await pressButton("Save changes");

  await screen.findByText("Changes saved");
  const content = await getRecord("content", contentId);
  expect(content.title).toBe("$30 off");
  expect([content.publishAt, content.startsAt, content.endsAt].map(Number)).toEqual(
    Object.values(dates),
  );
});

test("clears a schedule error when scheduling is turned off", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "Publish" });
  await fillField("Title", DEAL.title);
  await pressSwitch("Schedule for later");
  await pressButton("Preview and schedule");
  await screen.findByText("Choose when it goes live.");

  await pressSwitch("Schedule for later");

  expect(screen.queryByText("Check the dates above.")).toBeNull();
});

test("disables writing and editing offline", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await owner.createContentDraft(DEAL);
  const app = await renderApp({ client: owner, route: "Posts" });
  const newPostButton = await screen.findByRole("button", { name: "New post" });
  await pressButton(/1 draft/);
  const editButton = await screen.findByRole("button", { name: "Edit" });

  await app.setOnline(false);

  expect(newPostButton).toBeDisabled();
  expect(editButton).toBeDisabled();
});

test("keeps the snackbar above the New post button", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await owner.createContent({ ...DEAL, publishAt: Date.parse("2040-03-09") });
  await renderApp({ client: owner, route: "Posts", params: { tab: "scheduled" } });

  await pressButton("Publish now");

  await screen.findByText("Published");
  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(bottom).toBeGreaterThanOrEqual(FLOATING_ACTION_CLEARANCE);
});

test("fills the open editor once an item that was not saved has loaded", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const { contentId } = await owner.createContentDraft(DEAL);
  const app = await renderApp({ client: owner, route: "More" });
  await app.setOnline(false);
  await app.navigate("Publish", { contentId });
  await screen.findByText("Not available offline");
  const closeButton = screen.getByRole("button", { name: "Close" });

  await app.setOnline(true);

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(DEAL.title);
  expect(closeButton).toBeOnTheScreen();
});

test("offers no end date before the start date", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "Publish" });
  await pressButton("Start date");
  await pickValue("date", "2040-01-31");
  await pressButton("End date");

  await fillField("Picker date", "2040-01-30");

  expect(screen.getByRole("button", { name: "Confirm date" })).toBeDisabled();
});

test("locks publishing but saves a draft without a subscription", async () => {
  const { owner } = await backend.createEmptyBusinessFixture({ subscriptionStatus: "past_due" });
  await renderApp({ client: owner, route: "Posts" });
  await pressButton("New post");
  await fillField("Title", DEAL.title);
  expect(screen.getByRole("button", { name: "Preview and publish" })).toBeDisabled();

  await pressButton("Save draft");

  await screen.findByText("Draft saved");
  await pressButton(/1 draft/);
  expect(await screen.findByText(DEAL.title)).toBeOnTheScreen();
});

test.each([
  [1, "Deal · first customer", /0 of 1 used/],
  [1000, "Deal · first 1,000 customers", /0 of 1,000 used/],
])("words a limit of %i on a deal's card", async (redemptionLimit, typeLine, usagePattern) => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await owner.createContent({ ...DEAL, redemptionLimit });

  await renderApp({ client: owner, route: "Posts", params: { tab: "live" } });

  expect(await screen.findByText(typeLine)).toBeOnTheScreen();
  expect(screen.getByText(usagePattern)).toBeOnTheScreen();
});

test("deletes a live deal after a confirmation that names it", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await owner.createContent(DEAL);
  await renderApp({ client: owner, route: "Posts", params: { tab: "live" } });
  await pressButton(`More actions for ${DEAL.title}`);
  await pressButton("Delete");
  await screen.findByText("Delete “$25 off”?");

  await pressButton("Delete");

  expect(await screen.findByText("Nothing live yet")).toBeOnTheScreen();
});

test("opens a deal's page from its notification in the personal account", async () => {
  const { owner, businessId, follower } = await createFollowerFixture();
  const { contentId } = await owner.createContent(DEAL);
  const { services } = await renderApp({ client: follower, isPersonal: true });

  await pressButton(DEAL.title);

  const url = `${services.config.pagesBaseUrl}/b/${businessId}/deals/${contentId}`;
  expect(services.links.calls).toEqual([{ type: "page", url }]);
});

test("opens a review from its notification in the personal account", async () => {
  const { owner, addReview } = await backend.createBusinessFixture();
  await addReview({ stars: 4, text: "Tidy work." });
  const app = await renderApp({ client: owner, isPersonal: true });

  await pressButton(/New 4-star review/);

  expect(await screen.findByText("Tidy work.")).toBeOnTheScreen();
  expect(app.getRouteName()).toBe("ReviewDetail");
});

test("says so when a live item's link cannot be shared", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const { contentId } = await owner.createContent(DEAL);
  const device = createFakeServices();
  device.sharing.shareUrl = () => Promise.reject(new Error("The share sheet is unavailable"));
  await renderApp({ client: owner, device, route: "ContentDetail", params: { contentId } });

  await pressButton("Share link");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("saves settings per type and per business to the user's document", async () => {
  const { follower, businessId, getSettings } = await createFollowerFixture();
  await renderApp({ client: follower, isPersonal: true });
  await pressButton("Notification settings");

  await pressSwitch("Tips");
  await pressSwitch("Cedar Plumbing");

  await waitFor(async () =>
    expect(await getSettings()).toMatchObject({
      tip: false,
      deal: true,
      mutedBusinessIds: [businessId],
    }),
  );
});

test("unfollows a business", async () => {
  const { follower, listRecords } = await createFollowerFixture();
  await renderApp({ client: follower, isPersonal: true, route: "NotificationSettings" });
  await pressButton("Unfollow Cedar Plumbing");

  await pressButton("Unfollow");

  expect(await screen.findByText("You don’t follow anyone yet")).toBeOnTheScreen();
  expect(await listRecords("followers")).toHaveLength(0);
});

test("disables notification settings offline", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner, route: "NotificationSettings" });

  await app.setOnline(false);

  expect(screen.getByRole("switch", { name: "Deals" })).toBeDisabled();
});

test("lists an ended deal under Ended", async () => {
  const { owner, businessId } = await backend.createEmptyBusinessFixture();
  const { contentId } = await owner.createContent(DEAL);
  await backend.services.firestore
    .doc(`businesses/${businessId}/content/${contentId}`)
    .update({ status: "ended", endsAt: backend.clock.getNow() });

  await renderApp({ client: owner, route: "Posts", params: { tab: "ended" } });

  expect(await screen.findByText(DEAL.title)).toBeOnTheScreen();
});
