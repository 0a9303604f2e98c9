import { createSlice } from "@reduxjs/toolkit";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { appearance: "system" },
  reducers: {
    setAppearance(state, { payload: appearance }) {
      state.appearance = appearance;
    },
  },
});

export const { setAppearance } = preferencesSlice.actions;
