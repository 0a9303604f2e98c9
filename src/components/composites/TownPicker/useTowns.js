import { useEffect, useState } from "react";
import { useServices } from "../../../services/ServicesContext";

const LOADING_STATE = { status: "loading", data: null };

/** Returns the bundled town list in the shape of a `useDocument` result. */
export function useTowns() {
  const { towns } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    towns.loadTowns().then(
      (data) => setState({ status: "ready", data }),
      () => setState({ status: "error", data: null }),
    );
  }, [towns, isLoading]);

  return { ...state, retry: () => setState(LOADING_STATE) };
}
