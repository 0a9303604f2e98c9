import OperationNotice from "../../../components/composites/OperationNotice";
import Notice from "../../../components/primitives/Notice";

export default function LookupProgress({ operation }) {
  if (operation.isPending) return <Notice icon="search-outline" message="Checking the code…" />;
  return <OperationNotice hideOffline operation={operation} />;
}
