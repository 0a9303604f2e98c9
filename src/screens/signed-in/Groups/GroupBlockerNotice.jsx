import OperationNotice from "../../../components/composites/OperationNotice";
import { useOperation } from "../../../store/hooks/useOperation";

/** Says once, above a list, why the action of every GroupCard is disabled. */
export default function GroupBlockerNotice() {
  return <OperationNotice hideOffline operation={useOperation("requestToJoinGroup")} />;
}
