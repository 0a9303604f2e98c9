import { screen } from "@testing-library/react-native";
import { backend } from "../support/app/backend";
import { pressButton } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";

function updateBusiness(businessId, changes) {
  return backend.services.firestore.doc(`businesses/${businessId}`).update(changes);
}

test("reads All caught up once the last setup steps are skipped", async () => {
  const { owner, businessId } = await backend.createEmptyBusinessFixture();
  await updateBusiness(businessId, { "setupSteps.firstRequest": true, "setupSteps.logo": true });
  await renderApp({ client: owner });

  await pressButton("Skip: Invite your team");

  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

test("adds a card when a review arrives while Home is open", async () => {
  const { owner, addReview } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner });
  await screen.findByText("Nothing yet");

  await addReview({ customerName: "Dana Reyes", text: "Great work." });

  expect(await screen.findByText("1 review to approve")).toBeOnTheScreen();
  expect(await screen.findByText(/Newest from Dana R\./)).toBeOnTheScreen();
});

test("shows the owner a past-due subscription", async () => {
  const { owner } = await backend.createEmptyBusinessFixture({ subscriptionStatus: "past_due" });

  await renderApp({ client: owner });

  expect(await screen.findByText("Your payment is past due")).toBeOnTheScreen();
});

test("shows a pending invitation with its expiry", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await owner.inviteMember({ contact: backend.createUniqueEmail(), permissions: {} });

  await renderApp({ client: owner });

  expect(await screen.findByText("1 invitation pending")).toBeOnTheScreen();
  expect(screen.getByText(/^Expires \w{3} \d+/)).toBeOnTheScreen();
});

test("disables Request review and Show QR while offline", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner });
  await screen.findByText("Nothing yet");

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Request review" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Show QR" })).toBeDisabled();
});

test("shows a pro none of the cards that they cannot act on", async () => {
  const { owner, businessId, addMember, addReview } = await backend.createEmptyBusinessFixture();
  await addReview({ text: "Great work." });
  await owner.inviteMember({ contact: backend.createUniqueEmail(), permissions: {} });
  await backend.setSubscriptionStatus(businessId, "past_due");
  const pro = await addMember({ permissionNames: ["requestReviews"] });

  await renderApp({ client: pro });

  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});
