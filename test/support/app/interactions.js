import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function pressSwitch(name) {
  return pressControl("switch", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(app, routeName) {
  return waitFor(() => expect(app.getRouteName()).toBe(routeName));
}
