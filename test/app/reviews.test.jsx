import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { setAppearance } from "../../src/store/preferencesSlice";
import { lightTheme } from "../../src/utils/theme";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressControl } from "../support/app/interactions";
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from "../support/app/renderApp";

// A Profiler around each real row records the review id of every commit inside that row.
const mockRenderedReviewIds = new Set();
jest.mock("../../src/screens/signed-in/Reviews/ReviewCard", () => {
  const { Profiler } = jest.requireActual("react");
  const ReviewCard = jest.requireActual("../../src/screens/signed-in/Reviews/ReviewCard").default;
  return function ProfiledReviewCard(props) {
    return (
      <Profiler id={props.row.id} onRender={(id) => mockRenderedReviewIds.add(id)}>
        <ReviewCard {...props} />
      </Profiler>
    );
  };
});

const REVIEW_TEXT = "Luis found the leak in ten minutes.";

async function createReviewFixture({ isApproved = false } = {}) {
  const fixture = await backend.createEmptyBusinessFixture();
  const { id: reviewId } = await fixture.addReview({ text: REVIEW_TEXT });
  if (isApproved) await fixture.owner.approveReviewText({ reviewId });
  return { ...fixture, reviewId, getReview: () => fixture.getRecord("reviews", reviewId) };
}

function renderDetail({ owner, reviewId }) {
  return renderApp({ client: owner, route: "ReviewDetail", params: { reviewId } });
}

test("lists text that was hidden for a reason under Published, Hidden", async () => {
  const { owner, getReview } = await createReviewFixture();
  await renderApp({ client: owner, route: "Reviews" });

  await pressButton("Hide text");
  await pressControl("radio", "Has private details");
  await pressButton("Hide text");
  await pressControl("tab", "Published, 1");
  await pressControl("tab", "Hidden");

  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  expect(await getReview()).toMatchObject({ textStatus: "hidden", hideReason: "private_details" });
});

test("lists a review under Reported after a report with a reason", async () => {
  const { owner, getReview } = await createReviewFixture();
  await renderApp({ client: owner, route: "Reviews" });

  await pressButton("Report");
  await pressControl("radio", "Spam or advertising");
  await pressButton("Send report");
  await pressControl("tab", "Reported, 1");

  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  expect(await getReview()).toMatchObject({ reported: true, reportReason: "spam" });
});

test("disables Approve and says why for a member without the permission", async () => {
  const { addMember } = await createReviewFixture();

  await renderApp({ client: await addMember(), route: "Reviews" });

  expect(await screen.findByRole("button", { name: "Approve text" })).toBeDisabled();
  expect(screen.getByText(/You need the “Approve reviews” permission/)).toBeOnTheScreen();
});

test("re-renders only the row of the review that changed", async () => {
  const { owner, reviewId, addReview } = await createReviewFixture();
  await addReview({ customerName: "Sam Whitlock", text: "Solid work." });
  await addReview({ customerName: "Tom Becker", text: "On time." });
  await renderApp({ client: owner, route: "Reviews" });
  await screen.findByText(REVIEW_TEXT);
  mockRenderedReviewIds.clear();

  await owner.saveReviewReply({ reviewId, text: "Thank you!" });

  await screen.findByText("Replied");
  expect([...mockRenderedReviewIds]).toEqual([reviewId]);
});

test("shows the next review beside the list after an approval on a tablet", async () => {
  const { owner, addReview } = await createReviewFixture();
  await addReview({ customerName: "Sam Whitlock", text: "Solid work." });
  await renderApp({ client: owner, route: "Reviews", window: TABLET_WINDOW });
  await screen.findByText(/Sam’s stars are already public/);

  await pressButton("Approve text");

  expect(await screen.findByText(/Dana’s stars are already public/)).toBeOnTheScreen();
});

test.each([
  ["report", "Report", /^Anything we should know/, PHONE_WINDOW],
  ["reply", /Reply publicly/, "Your reply", TABLET_WINDOW],
])(
  "keeps a typed %s when a teammate approves the review",
  async (_formName, buttonName, label, window) => {
    const { owner, reviewId } = await createReviewFixture();
    await renderApp({ client: owner, route: "Reviews", window });
    await pressButton(buttonName);
    await fillField(label, "We came back the next day");

    await owner.approveReviewText({ reviewId });

    await screen.findByText("Nothing to approve", { includeHiddenElements: true });
    expect(screen.getByLabelText(label)).toHaveDisplayValue("We came back the next day");
  },
);

test("shows who requested a review and who sent the customer", async () => {
  const { owner, customer, addCustomer } = await backend.createBusinessFixture();
  await addCustomer({ name: "Maria Okafor" });
  const { url, requestId } = await owner.sendReviewRequest({
    customerId: customer.id,
    channel: "sms",
  });
  await backend.fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: "stars=5&referrerText=maria+okafor",
  });

  await renderDetail({ owner, reviewId: requestId });

  expect(await screen.findByText("Requested by Olivia Grant")).toBeOnTheScreen();
  expect(await screen.findByText("Sent by Maria Okafor")).toBeOnTheScreen();
  expect(await screen.findByText("1 referral so far")).toBeOnTheScreen();
});

test("posts a reply", async () => {
  const fixture = await createReviewFixture();
  await renderDetail(fixture);

  await userEvent.press(await screen.findByText("Reply publicly"));
  await userEvent.paste(await screen.findByLabelText("Your reply"), "Thank you, Dana.");
  await pressButton("Post reply");

  expect(await screen.findByRole("button", { name: "Edit reply" })).toBeOnTheScreen();
  expect((await fixture.getReview()).reply.text).toBe("Thank you, Dana.");
});

test("deletes a reply after confirmation", async () => {
  const fixture = await createReviewFixture();
  await fixture.owner.saveReviewReply({ reviewId: fixture.reviewId, text: "Thank you, Dana." });
  await renderDetail(fixture);

  await pressButton("Delete");
  await pressButton("Delete reply");

  expect(await screen.findByText("Reply publicly")).toBeOnTheScreen();
  expect((await fixture.getReview()).reply).toBeNull();
});

test("shares an approved review as an image that has the author's public name", async () => {
  const { services } = await renderDetail(await createReviewFixture({ isApproved: true }));

  await pressButton("Share");
  await pressButton("Share image");

  await waitFor(() => expect(services.sharing.calls).toMatchObject([{ mimeType: "image/png" }]));
  expect(screen.getByText("Dana R.")).toBeOnTheScreen();
});

test("draws a shared review in the light theme while the app is dark", async () => {
  const { store } = await renderDetail(await createReviewFixture({ isApproved: true }));
  await act(async () => store.dispatch(setAppearance("dark")));

  await pressButton("Share");

  expect(await screen.findByText("Dana R.")).toHaveStyle({
    color: lightTheme.colors.textSecondary,
  });
});

test("shares the widget's embed code", async () => {
  const { owner, businessId } = await backend.createEmptyBusinessFixture();
  const { services } = await renderApp({ client: owner, route: "Reviews" });

  await pressButton("Share your reviews");
  await pressButton("Share code");

  const widgetUrl = `${services.config.pagesBaseUrl}/b/${businessId}/widget`;
  expect(services.sharing.calls).toEqual([
    { type: "text", text: expect.stringContaining(`<iframe src="${widgetUrl}"`) },
  ]);
});

test("offers no review request to a member without the permission", async () => {
  const { addMember } = await backend.createEmptyBusinessFixture();

  await renderApp({ client: await addMember(), route: "Reviews" });

  await screen.findByText("Nothing to approve");
  expect(screen.queryByRole("button", { name: "Request a review" })).toBeNull();
});
