import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// Both calls reject on Android while the activity is gone; the screen then dims as usual.
export const keepAwake = {
  activate: () => activateKeepAwakeAsync().catch(() => {}),
  deactivate: () => deactivateKeepAwake().catch(() => {}),
};
