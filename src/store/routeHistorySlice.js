import { createSlice } from "@reduxjs/toolkit";
import { RECENT_SCREEN_COUNT } from "sentby-functions/contracts/operations/problemReports.js";

/** The names of the routes visited last, oldest first. */
export const routeHistorySlice = createSlice({
  name: "routeHistory",
  initialState: [],
  reducers: {
    recordRoute: (routeNames, { payload: routeName }) =>
      routeNames[routeNames.length - 1] === routeName
        ? routeNames
        : [...routeNames, routeName].slice(-RECENT_SCREEN_COUNT),
  },
});

export const { recordRoute } = routeHistorySlice.actions;

export function selectCurrentRouteName({ routeHistory }) {
  return routeHistory[routeHistory.length - 1];
}
