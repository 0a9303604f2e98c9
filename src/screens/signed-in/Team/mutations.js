import { useDispatch } from "react-redux";
import { useServices } from "../../../services/ServicesContext";
import { showSnackbar } from "../../../store/overlaySlice";

/** Returns a function that opens the phone's composer if an invitation's result has a draft. */
export function useTextDraft() {
  const { composers } = useServices();
  const dispatch = useDispatch();

  return async function composeTextDraft({ textDraft }) {
    if (!textDraft) return;
    const outcome = await composers.composeText(textDraft).catch(() => "unavailable");
    if (outcome === "unavailable") {
      dispatch(showSnackbar("This device can’t send texts. Invite them by email instead."));
    }
  };
}
