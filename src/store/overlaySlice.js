import { createSlice, isAnyOf, nanoid } from "@reduxjs/toolkit";
import { changeUser, clearAccount, selectAccount } from "./sessionSlice";

export const overlaySlice = createSlice({
  name: "overlay",
  initialState: { snackbar: null, snackbarClearance: 0, isHelpOpen: false, isSwitcherOpen: false },
  reducers: {
    showSnackbar: {
      prepare: (message) => ({ payload: { id: nanoid(), message } }),
      reducer: (state, { payload: snackbar }) => ({ ...state, snackbar }),
    },
    hideSnackbar: (state) => ({ ...state, snackbar: null }),
    /** The height that the focused screen's footer or floating action needs under the snackbar. */
    setSnackbarClearance: (state, { payload: snackbarClearance }) => ({
      ...state,
      snackbarClearance,
    }),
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
  setSnackbarClearance,
  openHelp,
  closeHelp,
  openSwitcher,
  closeSwitcher,
} = overlaySlice.actions;
