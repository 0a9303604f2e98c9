import { act, screen, within } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { fillField, pressButton } from "../../support/app/interactions";
import { renderScreens } from "../../support/app/renderScreens";
import { EmptyScreen, FormScreen, SheetScreen } from "../../support/app/sampleScreens";

// The library's mock renders plain views, which a query cannot tell from any other.
jest.mock("react-native-keyboard-controller", () => {
  const { ScrollView, View } = require("react-native");
  return {
    ...require("react-native-keyboard-controller/jest"),
    KeyboardAvoidingView: (props) => <View {...props} testID="KeyboardAvoidingView" />,
    KeyboardAwareScrollView: (props) => <ScrollView {...props} testID="KeyboardAwareScrollView" />,
    KeyboardStickyView: (props) => <View {...props} testID="KeyboardStickyView" />,
  };
});

afterEach(() => jest.restoreAllMocks());

async function renderOpenSheet() {
  const app = await renderScreens({ First: EmptyScreen, Profile: SheetScreen });
  await pressButton("Rename");
  await screen.findByText("Your name");
  return app;
}

describe("the hardware back button", () => {
  const handlers = new Set();

  beforeEach(() => {
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  });

  /** Like Android, calls the newest handler first and stops at one that returns true. */
  const pressBack = () => act(async () => [...handlers].findLast((handler) => handler()));

  test("closes an open sheet and stays on its screen", async () => {
    const app = await renderOpenSheet();

    await pressBack();

    expect(screen.queryByText("Your name")).toBeNull();
    expect(app.getRouteName()).toBe("Profile");
  });

  test("leaves the screen once the sheet is closed", async () => {
    const app = await renderOpenSheet();
    await pressBack();

    await pressBack();

    expect(app.getRouteName()).toBe("First");
  });

  test("asks before it closes a sheet with an edited form", async () => {
    await renderOpenSheet();
    await fillField("Name", "Ana");

    await pressBack();

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the keyboard", () => {
  test("scrolls a screen's fields into view", async () => {
    await renderScreens({ Form: FormScreen });

    const scrollView = screen.getByTestId("KeyboardAwareScrollView");

    expect(within(scrollView).getByLabelText("Name")).toBeOnTheScreen();
  });

  test("lifts a screen's submit button", async () => {
    await renderScreens({ Form: FormScreen });

    const stickyView = screen.getByTestId("KeyboardStickyView");

    expect(within(stickyView).getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });

  test("lifts a sheet's field and submit button", async () => {
    await renderOpenSheet();

    const avoidingView = within(screen.getByTestId("KeyboardAvoidingView"));

    expect(avoidingView.getByLabelText("Name")).toBeOnTheScreen();
    expect(avoidingView.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });
});
