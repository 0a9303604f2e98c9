import { createContext, useCallback, useContext, useEffect, useState } from "react";

export const SavedAtContext = createContext(null);

/** Tells the screen's offline banner when the data that the caller shows was saved. */
export function useReportSavedAt(savedAt) {
  const registerSavedAt = useContext(SavedAtContext);
  useEffect(() => (savedAt ? registerSavedAt?.(savedAt) : undefined), [registerSavedAt, savedAt]);
}

/** Collects the reported times. The oldest wins, since the banner must not overstate freshness. */
export function useSavedAtRegistry() {
  const [entries, setEntries] = useState([]);
  const registerSavedAt = useCallback((savedAt) => {
    const entry = { savedAt };
    setEntries((current) => [...current, entry]);
    return () => setEntries((current) => current.filter((other) => other !== entry));
  }, []);
  const oldestSavedAt =
    entries.length > 0 ? Math.min(...entries.map((entry) => entry.savedAt)) : null;
  return { oldestSavedAt, registerSavedAt };
}
