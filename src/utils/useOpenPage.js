import { useDispatch } from "react-redux";
import { useServices } from "../services/ServicesContext";
import { showSnackbar } from "../store/overlaySlice";

/** Returns `openPage(url)`, which shows a snackbar if the in-app browser does not open. */
export function useOpenPage() {
  const dispatch = useDispatch();
  const { links } = useServices();
  return function openPage(url) {
    links.openPage(url).catch(() => dispatch(showSnackbar("We couldn’t open that page.")));
  };
}
