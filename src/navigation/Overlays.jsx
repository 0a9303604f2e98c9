import { useDispatch, useSelector } from "react-redux";
import SnackbarHost from "../components/composites/SnackbarHost";
import { ACCOUNT_LOADING_HELP } from "../screens/shared/AccountLoading";
import HelpSheet from "../screens/shared/Help/HelpSheet";
import AccountSwitcherSheet from "../screens/signed-in/Accounts/AccountSwitcherSheet";
import { closeHelp } from "../store/overlaySlice";
import { selectCurrentRouteName } from "../store/routeHistorySlice";
import { routes } from "./routes";

/** The sheets and messages that any screen can open through the store. */
export default function Overlays({ screenRef, isAccountLoading }) {
  const dispatch = useDispatch();
  const isHelpOpen = useSelector(({ overlay }) => overlay.isHelpOpen);
  const routeName = useSelector(selectCurrentRouteName);
  const help = isAccountLoading
    ? ACCOUNT_LOADING_HELP
    : routes.find(({ name }) => name === routeName)?.help;

  return (
    <>
      {isHelpOpen && help ? (
        <HelpSheet help={help} screenRef={screenRef} onClose={() => dispatch(closeHelp())} />
      ) : null}
      <AccountSwitcherSheet />
      <SnackbarHost />
    </>
  );
}
