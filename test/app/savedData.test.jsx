import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { signOut } from "firebase/auth";
import { disableNetwork } from "firebase/firestore";
import { createFakeServices } from "../../dev/fakes/app/createFakeServices";
import { selectAccount } from "../../src/store/sessionSlice";
import { backend } from "../support/app/backend";
import { renderApp } from "../support/app/renderApp";

const STORAGE_KEY = "persist:sentby";
const REVIEW_TEXT = "Fixed the leak in ten minutes.";
const BUSY_ERROR = {
  status: "UNAVAILABLE",
  message: "Sentby is busy right now. Try again in a moment.",
  details: { reason: "busy", isRetryable: true },
};
const BUSY_RESPONSE = { status: 503, json: async () => ({ error: BUSY_ERROR }) };

/** Renders Home for a business with one review and waits until the other lists are prefetched. */
async function renderPrefetchedApp() {
  const fixture = await backend.createEmptyBusinessFixture();
  const review = await fixture.addReview({ customerName: "Dana Reyes", text: REVIEW_TEXT });
  const app = await renderApp({ client: fixture.owner });
  await screen.findByText("Dana Reyes left a review");
  await waitFor(() => {
    const listKeys = Object.keys(app.store.getState().savedData.lists).join();
    expect(listKeys).toMatch(/\/referralAnswers/);
    expect(listKeys).toMatch(/\/reviewRequests/);
  });
  return { ...fixture, review, app };
}

async function readStoredText(app) {
  await app.store.persistor.flush();
  return app.services.storage.getItem(STORAGE_KEY);
}

afterEach(() => jest.restoreAllMocks());

describe("after a cold start in airplane mode", () => {
  async function restartOffline() {
    const { app, review } = await renderPrefetchedApp();
    await app.setOnline(false);
    return { app: await app.restart(), review };
  }

  test("Home shows its saved rows under a banner with the saved time", async () => {
    await restartOffline();

    expect(screen.getByText("Dana Reyes left a review")).toBeOnTheScreen();
    expect(screen.getByText(/Showing what was saved at \d+:\d\d [AP]M/)).toBeOnTheScreen();
  });

  test("a tab that was never opened shows its prefetched rows", async () => {
    const { app } = await restartOffline();

    await app.navigate("Reviews");

    expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
  });

  test("a detail screen opens from its saved row", async () => {
    const { app, review } = await restartOffline();

    await app.navigate("ReviewDetail", { reviewId: review.id });

    expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
  });

  test("a screen that was never loaded says so", async () => {
    const { app } = await restartOffline();

    await app.navigate("ReviewDetail", { reviewId: "neverLoaded" });

    expect(screen.getByText("Not available offline")).toBeOnTheScreen();
  });
});

test("refreshes on reconnect without a tap", async () => {
  const { app, addReview } = await renderPrefetchedApp();
  await app.setOnline(false);
  await addReview({ customerName: "Sam Whitlock" });

  await app.setOnline(true);

  expect(await screen.findByText("Sam Whitlock left a review")).toBeOnTheScreen();
});

test("keeps saved rows when Firestore delivers an empty snapshot from its cache", async () => {
  const { app } = await renderPrefetchedApp();
  await act(() => disableNetwork(app.services.firebase.firestore));

  await app.navigate("Reviews", { tab: "awaiting" });
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));

  expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
});

test("shows no row of the previous business in the first frame after a switch", async () => {
  const { app, owner } = await renderPrefetchedApp();
  const { businessId } = await owner.createBusiness(backend.BUSINESS_INPUT);

  act(() => {
    app.store.dispatch(selectAccount({ businessId }));
  });

  expect(screen.queryByText(/Dana/, { includeHiddenElements: true })).toBeNull();
});

test("wipes saved rows on sign-out", async () => {
  const { app } = await renderPrefetchedApp();
  expect(await readStoredText(app)).toContain("Dana");

  await act(() => signOut(app.services.firebase.auth));

  await waitFor(() => expect(app.getRouteName()).toBe("SignIn"));
  expect(await readStoredText(app)).not.toContain("Dana");
});

test("deletes exported files on sign-out", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const { services } = await renderApp({ client: owner });
  await services.sharing.shareFile({ fileName: "customers.csv", mimeType: "text/csv", text: "" });

  await act(() => signOut(services.firebase.auth));

  await waitFor(() => expect(services.sharing.getFileNames()).toEqual([]));
});

test("wipes a business's saved rows on removal from its team", async () => {
  const { owner, addMember, addReview } = await backend.createEmptyBusinessFixture();
  await addReview({ customerName: "Dana Reyes" });
  const pro = await addMember();
  const app = await renderApp({ client: pro });
  await screen.findByText("Dana Reyes left a review");

  await owner.removeMember({ membershipId: pro.userId });

  await waitFor(() => expect(app.getRouteName()).toBe("AccountPicker"));
  expect(await readStoredText(app)).not.toContain("Dana");
});

test("starts signed out when the saved state is not JSON", async () => {
  jest.spyOn(console, "log").mockImplementation(() => {});
  const device = createFakeServices();
  await device.storage.setItem(STORAGE_KEY, '{"savedData":"{\\"lists');

  const app = await renderApp({ device });

  expect(app.getRouteName()).toBe("SignIn");
});

test("adds a customer once when Retry follows a timed-out call that had succeeded", async () => {
  const { owner, listRecords } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner, route: "CustomerForm" });
  await userEvent.paste(await screen.findByLabelText("Name"), "Ana Ruiz");
  const sendRequest = globalThis.fetch;
  let isResponseLost = true;
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    return isResponseLost && url.endsWith("/executeOperation") ? new Promise(() => {}) : response;
  });
  await userEvent.press(screen.getByRole("button", { name: /^(Save|Add customer)/ }));
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  isResponseLost = false;

  await userEvent.press(retryButton);

  await waitFor(() => expect(app.getRouteName()).not.toBe("CustomerForm"));
  expect(await listRecords("customers")).toHaveLength(1);
});

test("adds a customer when Retry follows a busy refusal", async () => {
  const { owner, listRecords } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner, route: "CustomerForm" });
  await userEvent.paste(await screen.findByLabelText("Name"), "Ana Ruiz");
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(async (url, options) =>
      url.endsWith("/executeOperation") ? BUSY_RESPONSE : sendRequest(url, options),
    );
  await userEvent.press(screen.getByRole("button", { name: /^(Save|Add customer)/ }));
  await screen.findByText(BUSY_ERROR.message);
  fetchSpy.mockRestore();

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  await waitFor(() => expect(app.getRouteName()).not.toBe("CustomerForm"));
  expect(await listRecords("customers")).toMatchObject([{ name: "Ana Ruiz" }]);
});
