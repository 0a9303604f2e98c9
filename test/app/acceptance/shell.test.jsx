import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { backend } from "../../support/app/backend";
import { listProblemReports, sendProblemReport } from "../../support/app/problemReports";
import { renderApp, setWindowSize, TABLET_WINDOW } from "../../support/app/renderApp";

test("acceptance check 10: a report has its text, a screenshot and 5 screen names", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner });
  for (const routeName of ["Reviews", "Referrals", "Posts", "More", "Settings"]) {
    await app.navigate(routeName);
  }

  await sendProblemReport("The version is cut off.");

  await waitFor(async () => expect(await listProblemReports(owner)).toHaveLength(1));
  const [report] = await listProblemReports(owner);
  expect(report).toMatchObject({
    text: "The version is cut off.",
    recentScreens: ["Reviews", "Referrals", "Posts", "More", "Settings"],
    appVersion: app.services.config.appVersion,
  });
  expect((await backend.getDocument(report.screenshotUrl)).bytes.length).toBeGreaterThan(0);
});

test("acceptance check 11: a new business shows its setup steps and empty states", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();

  await renderApp({ client: owner });

  expect(await screen.findByText("Finish setting up")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Request your first review/ })).toBeOnTheScreen();
  expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
});

test("turns the tab bar into a rail when the window grows to tablet size", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner });

  await act(async () => setWindowSize(TABLET_WINDOW));

  expect(screen.getByRole("tab", { name: "Home" })).toHaveStyle({ width: 88 });
});

test("shows the help text of the current screen", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "More" });

  await userEvent.press(screen.getByRole("button", { name: "Help" }));

  expect(await screen.findByText("Everything else")).toBeOnTheScreen();
});
