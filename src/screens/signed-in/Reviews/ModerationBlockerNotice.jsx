import OperationNotice from "../../../components/composites/OperationNotice";
import { useOperation } from "../../../store/hooks/useOperation";

/** Says once per screen why the review actions are disabled. The banner covers being offline. */
export default function ModerationBlockerNotice() {
  return <OperationNotice hideOffline operation={useOperation("approveReviewText")} />;
}
