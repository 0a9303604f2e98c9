import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { getAwaitingReviewsQuery } from "../../../src/screens/signed-in/Reviews/queries";
import { getListKey } from "../../../src/store/firestoreQueries";
import { backend } from "../../support/app/backend";
import { pressButton } from "../../support/app/interactions";
import { renderApp } from "../../support/app/renderApp";

const REVIEW_TEXT = "Fair price and solid work.";

async function fetchPublicHtml(businessId) {
  const response = await backend.fetch(`${backend.services.settings.pagesBaseUrl}/b/${businessId}`);
  return response.text();
}

test("acceptance check 1: stars are public at once, and the text after two taps from Home", async () => {
  const { owner, customer, businessId } = await backend.createBusinessFixture();
  const { url } = await owner.sendReviewRequest({ customerId: customer.id, channel: "qr" });
  await backend.fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: `stars=4&text=${encodeURIComponent(REVIEW_TEXT)}`,
  });
  const htmlBeforeApproval = await fetchPublicHtml(businessId);
  await renderApp({ client: owner });

  await userEvent.press(await screen.findByText("1 review to approve"));
  await pressButton("Approve text");

  expect(await screen.findByText("Nothing to approve")).toBeOnTheScreen();
  expect(htmlBeforeApproval).toContain("<strong>4.0</strong>");
  expect(htmlBeforeApproval).not.toContain(REVIEW_TEXT);
  expect(await fetchPublicHtml(businessId)).toContain(REVIEW_TEXT);
});

test("acceptance check 12: offline, Reviews shows saved rows and a banner, and disables Approve", async () => {
  const { owner, addReview } = await backend.createEmptyBusinessFixture();
  await addReview({ text: REVIEW_TEXT });
  const onlineApp = await renderApp({ client: owner });
  // Reviews is never opened online, so its rows can only come from the prefetch.
  await waitFor(() =>
    expect(Object.keys(onlineApp.store.getState().savedData.lists)).toContain(
      getListKey(getAwaitingReviewsQuery(owner.businessId)),
    ),
  );
  await onlineApp.setOnline(false);
  const app = await onlineApp.restart();

  await app.navigate("Reviews");

  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/offline\. Showing what was saved/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Approve text" })).toBeDisabled();
});
