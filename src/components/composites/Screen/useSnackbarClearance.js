import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { setSnackbarClearance } from "../../../store/overlaySlice";
import { useIsRouteFocused } from "../../../utils/useIsRouteFocused";

/** Keeps the snackbar `height` above the bottom inset while the caller's screen is focused. */
export function useSnackbarClearance(height) {
  const dispatch = useDispatch();
  const isFocused = useIsRouteFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    dispatch(setSnackbarClearance(height));
    return () => {
      dispatch(setSnackbarClearance(0));
    };
  }, [dispatch, height, isFocused]);
}
