import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

/** Like `useIsFocused`, but returns true outside a navigator, where app-wide overlays render. */
export function useIsRouteFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removers = ["focus", "blur"].map((type) => navigation?.addListener(type, listener));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
