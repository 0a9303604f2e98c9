import { createContext, useContext, useState } from "react";

const OpenSheetContext = createContext(null);

/** Returns `openSheet({ component, review })`. The sheet `component` gets `review` and `onClose`. */
export function useOpenReviewSheet() {
  return useContext(OpenSheetContext);
}

/**
 * Renders a review's form outside its row or detail pane. Those unmount when a teammate's action
 * removes the review from the list, which would discard the typed text.
 */
export default function ReviewSheetHost({ children }) {
  const [sheet, setSheet] = useState(null);
  // A save can finish after its sheet was closed and another one was opened.
  const closeSheet = () => setSheet((openSheet) => (openSheet === sheet ? null : openSheet));
  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet ? <sheet.component review={sheet.review} onClose={closeSheet} /> : null}
    </OpenSheetContext>
  );
}
