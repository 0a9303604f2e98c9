import OperationNotice from "../../../components/composites/OperationNotice";
import Sheet from "../../../components/composites/Sheet";
import { useIsRouteFocused } from "../../../utils/useIsRouteFocused";
import PendingRedemption from "./PendingRedemption";

/** `lookup` is a `useCodeLookup` result. The sheet waits out of sight while the deal is edited. */
export default function FoundCodeSheet({ lookup, onClose, onDecided }) {
  const isFocused = useIsRouteFocused();
  const { redemption, operation } = lookup;
  return (
    <Sheet visible={isFocused && redemption !== null} title="Code found" onClose={onClose}>
      {redemption ? (
        <PendingRedemption showsTerms redemption={redemption} onDecided={onDecided} />
      ) : null}
      <OperationNotice operation={operation} />
    </Sheet>
  );
}
