import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { FlatList, ScrollView } from "react-native";
import ChipTabs from "../../src/components/composites/ChipTabs";
import ListDetail from "../../src/components/composites/ListDetail";
import PagedList from "../../src/components/composites/PagedList";
import SegmentedControl from "../../src/components/composites/SegmentedControl";
import Button from "../../src/components/primitives/Button";
import Text from "../../src/components/primitives/Text";
import { useList } from "../../src/store/hooks/useList";
import { TIMEOUT_ERROR, UNEXPECTED_ERROR } from "../../src/store/requestErrors";
import { useListSelection } from "../../src/utils/useListSelection";
import { backend } from "../support/app/backend";
import { fillField, pressButton } from "../support/app/interactions";
import { PHONE_WINDOW, renderApp, setWindowSize, TABLET_WINDOW } from "../support/app/renderApp";
import { renderScreens } from "../support/app/renderScreens";
import { EmptyScreen, FormScreen } from "../support/app/sampleScreens";

const SCROLL_TO_END = {
  contentOffset: { x: 0, y: 800 },
  contentSize: { width: 390, height: 1500 },
  layoutMeasurement: { width: 390, height: 700 },
};

describe("a list", () => {
  const NameRow = ({ row }) => <Text>{row.name}</Text>;
  const renderList = (list) =>
    renderScreens({ List: () => <PagedList list={list} rowComponent={NameRow} /> });

  afterEach(() => jest.useRealTimers());

  test("loads its next page when scrolled to its end", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const names = Array.from({ length: 21 }, (_, index) => `Customer ${index + 10}`);
    await owner.importCustomers({ fileBase64: btoa(["Name", ...names].join("\n")) });
    await renderApp({ client: owner, route: "Customers" });
    // A virtualized list renders only its first rows here, since nothing has a layout.
    const getRowCount = () => screen.UNSAFE_getAllByType(PagedList).at(-1).props.list.rows.length;
    const firstRow = await screen.findByText("Customer 10");
    expect(getRowCount()).toBe(20);

    fireEvent.scroll(firstRow, { nativeEvent: SCROLL_TO_END });
    fireEvent(firstRow, "endReached");

    await waitFor(() => expect(getRowCount()).toBe(21));
  });

  test("retries from its error state", async () => {
    const retry = jest.fn();
    await renderList({ rows: [], status: "error", error: UNEXPECTED_ERROR, retry });

    await pressButton("Retry");

    expect(retry).toHaveBeenCalledTimes(1);
  });

  test("offers Retry when its next page timed out", async () => {
    const retry = jest.fn();
    const rows = [{ id: "ana", name: "Ana" }];
    await renderList({ rows, status: "ready", error: TIMEOUT_ERROR, hasMore: true, retry });

    await pressButton("Retry");

    expect(retry).toHaveBeenCalledTimes(1);
  });

  test("times out after 15 seconds while Auth is still restoring its user", async () => {
    jest.useFakeTimers();
    function ListScreen() {
      return <PagedList list={useList({ path: "customers" })} rowComponent={NameRow} />;
    }
    await renderScreens({ List: ListScreen });

    await act(async () => jest.advanceTimersByTime(15_000));

    expect(screen.getByText(TIMEOUT_ERROR.message)).toBeOnTheScreen();
  });
});

describe("a tab", () => {
  afterEach(() => jest.restoreAllMocks());

  test("tells VoiceOver its role and position", async () => {
    const options = ["Live", "Ended"].map((label) => ({ value: label, label }));

    await renderScreens({ Tabs: () => <SegmentedControl options={options} value="Live" /> });

    expect(screen.getByRole("tab", { name: "Ended" })).toHaveAccessibilityValue({
      text: "tab, 2 of 2",
    });
  });

  test("scrolls into view when it is selected from outside its row", async () => {
    const options = ["Live", "Ended"].map((label) => ({ value: label, label }));
    function TabsScreen() {
      const [value, setValue] = useState("Ended");
      return (
        <>
          <ChipTabs options={options} value={value} />
          <Button label="Show live" onPress={() => setValue("Live")} />
        </>
      );
    }
    await renderScreens({ Tabs: TabsScreen });
    const layoutEvent = { nativeEvent: { layout: { x: 16 } } };
    fireEvent(screen.getByRole("tab", { name: "Live" }), "layout", layoutEvent);
    const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();

    await pressButton("Show live");

    expect(scrollTo).toHaveBeenCalledWith({ x: 0, animated: true });
  });

  test("scrolls its list to the top when pressed again", async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
    const { owner } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "Posts" });

    await userEvent.press(await screen.findByRole("tab", { name: "Posts", selected: true }));

    await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
  });
});

describe("leaving an edited form", () => {
  async function renderEditedForm(saveName) {
    const app = await renderScreens({
      First: EmptyScreen,
      Second: EmptyScreen,
      Form: (props) => <FormScreen {...props} saveName={saveName} />,
    });
    await fillField("Name", "Ana");
    return app;
  }

  test("keeps the text when the user keeps editing", async () => {
    await renderEditedForm();
    await pressButton("Back");

    await pressButton("Keep editing");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Ana");
  });

  test("goes back when the user discards", async () => {
    const app = await renderEditedForm();
    await pressButton("Back");

    await pressButton("Discard");

    expect(app.getRouteName()).toBe("Second");
  });

  test("closes no other screen when its pending save finishes", async () => {
    let finishSave;
    const app = await renderEditedForm(() => new Promise((resolve) => (finishSave = resolve)));
    await pressButton("Save");
    await pressButton("Back");
    await pressButton("Discard");

    await act(async () => finishSave());

    expect(app.getRouteName()).toBe("Second");
  });
});

describe("a list with a detail", () => {
  function ListScreen() {
    const { selectedId, select } = useListSelection("Detail", "id");
    return (
      <ListDetail detail={selectedId && <Text>Detail of {selectedId}</Text>}>
        <Button label="Ana" onPress={() => select("ana")} />
      </ListDetail>
    );
  }

  const renderOnTablet = () =>
    renderScreens({ Detail: EmptyScreen, List: ListScreen }, { window: TABLET_WINDOW });

  test("shows both side by side on a tablet", async () => {
    await renderOnTablet();

    await pressButton("Ana");

    expect(screen.getByText("Detail of ana")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Ana" })).toBeOnTheScreen();
  });

  test("hides the detail when the window shrinks to phone size", async () => {
    await renderOnTablet();
    await pressButton("Ana");

    await act(async () => setWindowSize(PHONE_WINDOW));

    expect(screen.queryByText("Detail of ana")).toBeNull();
  });
});
