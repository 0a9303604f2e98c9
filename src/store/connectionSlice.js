import { createSlice } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: {
    hasNetwork: true,
    /** False while the phone reports a network but Firestore does not answer. */
    isServerReachable: true,
    /** False until Firebase Auth has restored its user; saved data renders meanwhile. */
    isAuthenticated: false,
  },
  reducers: {
    updateConnection: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { updateConnection } = connectionSlice.actions;

export function selectHasNetwork({ connection }) {
  return connection.hasNetwork;
}

export function selectIsOnline({ connection }) {
  return connection.hasNetwork && connection.isServerReachable;
}

export function selectCanRead({ connection }) {
  return connection.hasNetwork && connection.isAuthenticated;
}

/** For one-time reads. Unlike listeners, they have to be repeated when the server answers again. */
export function selectCanFetch(state) {
  return selectCanRead(state) && state.connection.isServerReachable;
}
