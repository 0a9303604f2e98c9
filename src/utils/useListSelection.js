import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useLayout } from "./useLayout";

/**
 * `select(id)` shows the item beside the list in a split layout, and otherwise opens `routeName`
 * with `{ [paramName]: id }`. `select` keeps its identity, so that memoized rows do not re-render.
 */
export function useListSelection(routeName, paramName) {
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const [selectedId, setSelectedId] = useState(null);

  const select = useCallback(
    (id) => (isSplit ? setSelectedId(id) : navigation.navigate(routeName, { [paramName]: id })),
    [isSplit, navigation, routeName, paramName],
  );
  const clearSelection = useCallback(() => setSelectedId(null), []);

  return { selectedId: isSplit ? selectedId : null, select, clearSelection, isSplit };
}
