import { doc } from "firebase/firestore";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../services/ServicesContext";
import { readSnapshot } from "../firestoreQueries";
import { getReadStatus } from "../getReadStatus";
import { saveDocument, selectDocumentSavedAt } from "../savedDataSlice";
import { useIsOnline } from "./useIsOnline";
import { useListener } from "./useListener";

/** Returns the live document at `path`, starting from its saved copy or its row in a saved list. */
export function useDocument(path) {
  const { firestore } = useServices().firebase;
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const document = useSelector(({ savedData }) => savedData.documents[path]);
  // Only the offline banner shows it, and selecting it online would re-render on every snapshot.
  const savedAt = useSelector((state) =>
    isOnline ? undefined : selectDocumentSavedAt(state, path),
  );
  const { error, retry } = useListener({
    key: path,
    buildTarget: () => doc(firestore, path),
    onServerSnapshot: (snapshot) =>
      dispatch(saveDocument({ path, document: readSnapshot(snapshot), savedAt: Date.now() })),
  });

  const status = getReadStatus({ hasData: document !== undefined, error, isOnline });
  return { data: document ?? null, status, error, retry, savedAt };
}
