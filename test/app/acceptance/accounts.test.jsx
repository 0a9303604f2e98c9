import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { backend } from "../../support/app/backend";
import { pressButton } from "../../support/app/interactions";
import { renderApp } from "../../support/app/renderApp";

test("acceptance check 9: switching from the personal account opens the business's Home without a new sign-in", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner, isPersonal: true });
  const { auth } = app.services.firebase;
  const authUser = auth.currentUser;

  await pressButton("Switch account, Personal");
  await userEvent.press(
    await screen.findByRole("button", { name: "Cedar Plumbing, Owner · Plumber" }),
  );

  await waitFor(() => expect(app.getRouteName()).toBe("Home"));
  expect(screen.getByRole("button", { name: "Switch account, Cedar Plumbing" })).toBeOnTheScreen();
  expect(auth.currentUser).toBe(authUser);
});
