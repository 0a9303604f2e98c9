import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useCallback, useContext, useRef } from "react";
import { useLayout } from "../../../utils/useLayout";
import { ConfirmContext } from "../DialogHost/useConfirm";
import Overlay from "../Overlay";
import { CloseGuardContext } from "./CloseGuardContext";
import SheetPanel from "./SheetPanel";

export default function Sheet({ visible, onClose, ...panelProps }) {
  const { isTablet } = useLayout();
  // A portal renders outside this subtree, so these contexts are provided again inside it.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const confirm = useContext(ConfirmContext);
  const closeGuardRef = useRef(null);
  const setCloseGuard = useCallback((guard) => {
    closeGuardRef.current = guard;
  }, []);

  async function requestClose() {
    if (!closeGuardRef.current || (await closeGuardRef.current())) onClose();
  }

  if (!visible) return null;
  return (
    <Overlay centered={isTablet} onDismiss={requestClose}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ConfirmContext value={confirm}>
            <CloseGuardContext value={setCloseGuard}>
              <SheetPanel isDialog={isTablet} onClose={requestClose} {...panelProps} />
            </CloseGuardContext>
          </ConfirmContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Overlay>
  );
}
