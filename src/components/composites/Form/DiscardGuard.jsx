import { NavigationRouteContext, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useConfirm } from "../DialogHost/useConfirm";
import { CloseGuardContext } from "../Sheet/CloseGuardContext";
import { DISCARD_CONFIRMATION, useFormRegistration } from "./editedForms";

function RouteGuard({ form }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (!form.hasUnsavedChanges() || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}

function SheetGuard({ form, setCloseGuard }) {
  const confirm = useConfirm();
  useEffect(() => {
    setCloseGuard(async () => {
      if (form.hasUnsavedChanges() && !(await confirm(DISCARD_CONFIRMATION))) return false;
      // The form can outlive the sheet, and must not reopen with discarded text or an old refusal.
      form.reset();
      form.operation.reset();
      return true;
    });
    return () => setCloseGuard(null);
  }, [confirm, form, setCloseGuard]);
  return null;
}

/** Asks before the user leaves the sheet, or else the screen, that holds an edited form. */
export default function DiscardGuard({ form }) {
  const setCloseGuard = useContext(CloseGuardContext);
  const route = useContext(NavigationRouteContext);
  useFormRegistration(form);
  if (setCloseGuard) return <SheetGuard form={form} setCloseGuard={setCloseGuard} />;
  return route ? <RouteGuard form={form} /> : null;
}
