import OperationNotice from "../../../components/composites/OperationNotice";
import { useOperation } from "../../../store/hooks/useOperation";

/** Says once per screen why `operationName` is disabled. The banner covers being offline. */
export default function BlockerNotice({ operationName }) {
  return <OperationNotice hideOffline operation={useOperation(operationName)} />;
}
