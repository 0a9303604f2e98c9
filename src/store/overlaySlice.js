import { createSlice, isAnyOf, nanoid } from "@reduxjs/toolkit";
import { changeUser, clearAccount, selectAccount } from "./sessionSlice";

export const overlaySlice = createSlice({
  name: "overlay",
  initialState: { snackbar: null, footerHeight: 0, isHelpOpen: false, isSwitcherOpen: false },
  reducers: {
    showSnackbar: {
      prepare: (message) => ({ payload: { id: nanoid(), message } }),
      reducer: (state, { payload: snackbar }) => ({ ...state, snackbar }),
    },
    hideSnackbar: (state) => ({ ...state, snackbar: null }),
    /** The height of the focused screen's footer, which the snackbar must not cover. */
    setFooterHeight: (state, { payload: footerHeight }) => ({ ...state, footerHeight }),
    openHelp: (state) => ({ ...state, isHelpOpen: true }),
    closeHelp: (state) => ({ ...state, isHelpOpen: false }),
    openSwitcher: (state) => ({ ...state, isSwitcherOpen: true }),
    closeSwitcher: (state) => ({ ...state, isSwitcherOpen: false }),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(changeUser, selectAccount, clearAccount), (state) => {
      state.isSwitcherOpen = false;
    });
  },
});

export const {
  showSnackbar,
  hideSnackbar,
  setFooterHeight,
  openHelp,
  closeHelp,
  openSwitcher,
  closeSwitcher,
} = overlaySlice.actions;
