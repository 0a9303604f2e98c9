import { useDispatch } from "react-redux";
import { useServices } from "../services/ServicesContext";
import { showSnackbar } from "../store/overlaySlice";

const FAILURE_MESSAGES_BY_SCHEME = {
  tel: "This device can’t make calls.",
  sms: "This device can’t send texts.",
  mailto: "This device can’t send emails.",
};

/** Returns `openUrl(scheme, address)`, which shows a snackbar if no app handles `scheme`. */
export function useOpenUrl() {
  const dispatch = useDispatch();
  const { links } = useServices();
  return function openUrl(scheme, address) {
    links
      .openUrl(`${scheme}:${address}`)
      .catch(() => dispatch(showSnackbar(FAILURE_MESSAGES_BY_SCHEME[scheme])));
  };
}
