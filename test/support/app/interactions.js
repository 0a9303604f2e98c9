import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function pressSwitch(name) {
  await userEvent.press(await screen.findByRole("switch", { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(app, routeName) {
  return waitFor(() => expect(app.getRouteName()).toBe(routeName));
}
