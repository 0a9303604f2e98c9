import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { createTransform, persistReducer, persistStore } from "redux-persist";
import { connectionSlice } from "./connectionSlice";
import { overlaySlice } from "./overlaySlice";
import { PERSISTED_SLICE_NAMES, PERSISTED_STATE_VERSION, restoreState } from "./persistedState";
import { preferencesSlice } from "./preferencesSlice";
import { pruneSavedData } from "./pruneSavedData";
import { reportQueueSlice } from "./reportQueueSlice";
import { routeHistorySlice } from "./routeHistorySlice";
import { savedDataSlice } from "./savedDataSlice";
import { sessionSlice } from "./sessionSlice";

const PERSIST_THROTTLE_MS = 250;

const rootReducer = combineSlices(
  connectionSlice,
  overlaySlice,
  preferencesSlice,
  reportQueueSlice,
  routeHistorySlice,
  savedDataSlice,
  sessionSlice,
);

/** Returns the Redux store, with its redux-persist `persistor`. Thunks receive `services`. */
export function createAppStore(services) {
  const persistConfig = {
    key: "sentby",
    storage: services.storage,
    version: PERSISTED_STATE_VERSION,
    whitelist: PERSISTED_SLICE_NAMES,
    migrate: restoreState,
    transforms: [createTransform(pruneSavedData, null, { whitelist: ["savedData"] })],
    throttle: PERSIST_THROTTLE_MS,
    // The default timeout would replace the stored state with an empty one on a slow start.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would walk all saved data after every snapshot.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return Object.assign(store, { persistor: persistStore(store) });
}
