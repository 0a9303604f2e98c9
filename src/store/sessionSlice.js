import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  userId: null,
  /** Null until an account is chosen. `businessId` is null for the personal account. */
  account: null,
  /** A route to open above Home when the chosen account's navigator mounts. */
  initialRouteName: null,
  initialRouteParams: undefined,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    /** The signed-in user changed. Other slices discard the previous user's data. */
    changeUser: (state, { payload: { userId } }) => ({ ...initialState, userId }),
    selectAccount(state, { payload: { businessId, initialRouteName = null, initialRouteParams } }) {
      // A call that creates or joins a business can finish after its user has signed out.
      if (state.userId === null) return;
      state.account = { businessId };
      state.initialRouteName = initialRouteName;
      state.initialRouteParams = initialRouteParams;
    },
    clearInitialRoute(state) {
      state.initialRouteName = null;
    },
    clearAccount(state) {
      state.account = null;
    },
    /** The user no longer belongs to the business. Its saved data is discarded. */
    forgetBusiness(state, { payload: businessId }) {
      if (state.account?.businessId === businessId) state.account = null;
    },
  },
});

export const { changeUser, selectAccount, clearInitialRoute, clearAccount, forgetBusiness } =
  sessionSlice.actions;
