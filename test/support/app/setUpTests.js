import { configure } from "@testing-library/react-native";
import XMLHttpRequest from "xhr2";
import { backend } from "./backend";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

globalThis.XMLHttpRequest = XMLHttpRequest;

const HERMES_INTL_NAMES = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_NAMES.includes(name)) delete Intl[name];
}

// A cold worker of the Functions emulator takes several seconds to answer.
configure({ asyncUtilTimeout: 30_000 });

// The emulators push snapshots at any time, so updates outside `act` are expected here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => backend.clock.reset());
