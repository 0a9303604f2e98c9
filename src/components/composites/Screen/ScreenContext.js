import { createContext } from "react";

/** The layout that a screen's scrolling content has to respect, provided by `Screen`. */
export const ScreenContext = createContext({
  maxWidth: undefined,
  bottomClearance: 0,
  keyboardClearance: 0,
});
