import { screen, waitFor } from "@testing-library/react-native";
import { FUNCTIONS_BASE_URL } from "../../../dev/backend/addresses";
import { backend } from "../../support/app/backend";
import { pressButton } from "../../support/app/interactions";
import { renderApp } from "../../support/app/renderApp";

const POST = { type: "post", title: "New van", body: "It is blue." };
const DAY_MS = 86_400_000;

/** Posts to the emulated callable as the app's signed-in user and returns the HTTP response. */
async function postOperation(app, operationName, input) {
  const idToken = await app.services.firebase.auth.currentUser.getIdToken();
  return backend.fetch(`${FUNCTIONS_BASE_URL}/executeOperation`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${idToken}` },
    body: JSON.stringify({ data: { operationName, input } }),
  });
}

async function createScheduledPostFixture() {
  const { owner, businessId, getRecord, listRecords } = await backend.createEmptyBusinessFixture();
  const followers = [await backend.createUser(), await backend.createUser()];
  for (const follower of followers) await follower.followBusiness({ businessId });
  const optedOutUser = backend.services.firestore.doc(`users/${followers[1].userId}`);
  await optedOutUser.update({ "notificationSettings.post": false });
  const { contentId } = await owner.createContent({ ...POST, publishAt: Date.now() + DAY_MS });

  async function expectLiveAndNotified() {
    await waitFor(async () => expect((await getRecord("content", contentId)).status).toBe("live"));
    await waitFor(async () => expect(await listRecords("fanOutJobs")).toHaveLength(0));
    const [optedInInbox, optedOutInbox] = await Promise.all(
      followers.map(({ userId }) => backend.listDocuments(`users/${userId}/notifications`)),
    );
    expect(optedInInbox).toMatchObject([{ title: POST.title, refId: contentId }]);
    expect(optedOutInbox).toHaveLength(0);
  }
  return { owner, businessId, contentId, expectLiveAndNotified };
}

test("acceptance check 6: Publish now makes a post live and notifies who opted in", async () => {
  const { owner, expectLiveAndNotified } = await createScheduledPostFixture();
  await renderApp({ client: owner, route: "Posts" });

  await pressButton("Publish now");

  expect(await screen.findByRole("tab", { name: "Live, 1" })).toBeOnTheScreen();
  await expectLiveAndNotified();
});

test("acceptance check 6: a direct call makes a post live and notifies who opted in", async () => {
  const { owner, businessId, contentId, expectLiveAndNotified } =
    await createScheduledPostFixture();
  const app = await renderApp({ client: owner });

  const response = await postOperation(app, "publishContent", { businessId, contentId });

  expect(response.status).toBe(200);
  await expectLiveAndNotified();
});

test("acceptance check 8: without the permission, Publish is disabled and a call gets 403", async () => {
  const { businessId, addMember } = await backend.createEmptyBusinessFixture();
  const pro = await addMember({ permissionNames: ["requestReviews", "confirmDeals"] });
  const app = await renderApp({ client: pro, route: "Posts" });

  await pressButton("New post");
  const response = await postOperation(app, "createContent", { businessId, ...POST });

  expect(await screen.findByRole("button", { name: "Preview and publish" })).toBeDisabled();
  expect(screen.getByText(/You need the “Publish” permission/)).toBeOnTheScreen();
  expect(response.status).toBe(403);
});
