import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { setFooterHeight } from "../../../store/overlaySlice";
import { useIsRouteFocused } from "../../../utils/useIsRouteFocused";

/** Keeps the snackbar `height` above the bottom inset while the caller's screen is focused. */
export function useSnackbarClearance(height) {
  const dispatch = useDispatch();
  const isFocused = useIsRouteFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    dispatch(setFooterHeight(height));
    return () => {
      dispatch(setFooterHeight(0));
    };
  }, [dispatch, height, isFocused]);
}
