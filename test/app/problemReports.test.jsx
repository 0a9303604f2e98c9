import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { signInWithCustomToken } from "firebase/auth";
import { saveDocument } from "../../src/store/savedDataSlice";
import { backend } from "../support/app/backend";
import { pressButton } from "../support/app/interactions";
import {
  listProblemReports,
  sendProblemReport,
  submitReportForm,
} from "../support/app/problemReports";
import { renderApp } from "../support/app/renderApp";

async function waitForEmptyQueue(app) {
  await waitFor(() => expect(app.store.getState().reportQueue).toEqual([]));
}

/** Renders Home and makes it throw, by storing a business document that lacks its fields. */
async function renderCrashedApp() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { owner, businessId } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner });
  await screen.findByText("Finish setting up");
  const path = `businesses/${businessId}`;
  await act(async () => {
    app.store.dispatch(saveDocument({ path, document: { id: businessId }, savedAt: 0 }));
  });
  return { app, owner };
}

afterEach(() => jest.restoreAllMocks());

test("delivers an offline report exactly once after a restart", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const offlineApp = await renderApp({ client: owner });
  await offlineApp.setOnline(false);
  await sendProblemReport("No signal in the basement.");
  const app = await offlineApp.restart();

  await app.setOnline(true);

  await waitForEmptyQueue(app);
  expect(await listProblemReports(owner)).toMatchObject([
    { text: "No signal in the basement.", screenshotUrl: expect.any(String) },
  ]);
});

test("delivers a signed-out report after sign-in", async () => {
  const user = await backend.createUser();
  const app = await renderApp();
  await sendProblemReport("The code never came.");

  const token = await backend.createSignInToken(user.contact);
  await act(() => signInWithCustomToken(app.services.firebase.auth, token));

  await waitForEmptyQueue(app);
  expect(await listProblemReports(user)).toMatchObject([{ recentScreens: ["SignIn"] }]);
});

test("shows the support address in a signed-out report", async () => {
  const app = await renderApp();
  await userEvent.press(screen.getByRole("button", { name: "Help" }));

  await pressButton("Report a problem");

  await screen.findByText("We’ll send your report after you sign in.");
  expect(screen.getByText(app.services.config.supportEmail)).toBeOnTheScreen();
});

test("sends a report without a screenshot when the capture fails", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner });
  app.services.screenCapture.setError(new Error("Capture failed"));

  await sendProblemReport("Blank screen.");

  await waitForEmptyQueue(app);
  expect(await listProblemReports(owner)).toMatchObject([{ screenshotUrl: null }]);
});

test("returns to Home when Restart is pressed after a crash", async () => {
  await renderCrashedApp();

  await userEvent.press(screen.getByRole("button", { name: "Restart" }));

  expect(await screen.findByText("Finish setting up")).toBeOnTheScreen();
});

test("sends a report from the crash screen", async () => {
  const { app, owner } = await renderCrashedApp();

  await submitReportForm("It crashed on Home.");

  await waitForEmptyQueue(app);
  expect(await listProblemReports(owner)).toMatchObject([{ text: "It crashed on Home." }]);
});

test("shows a snackbar when no mail app can open the support address", async () => {
  const { services } = await renderApp();
  services.links.setError(new Error("No app handles mailto:"));
  await pressButton("Help");

  await pressButton(services.config.supportEmail);

  expect(await screen.findByText("This device can’t send emails.")).toBeOnTheScreen();
});
