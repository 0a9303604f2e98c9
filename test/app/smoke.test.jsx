import { screen, userEvent } from "@testing-library/react-native";
import { backend } from "../support/app/backend";
import { renderApp } from "../support/app/renderApp";

test("removes a skipped setup step from Home", async () => {
  const { owner, businessId } = await backend.createEmptyBusinessFixture();
  await backend.services.firestore
    .doc(`businesses/${businessId}`)
    .update({ "setupSteps.firstRequest": true });
  await renderApp({ client: owner });

  await userEvent.press(await screen.findByRole("button", { name: "Skip: Invite your team" }));

  expect(await screen.findByText("3 of 4")).toBeOnTheScreen();
});
