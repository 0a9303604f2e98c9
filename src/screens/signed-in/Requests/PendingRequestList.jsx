import OperationNotice from "../../../components/composites/OperationNotice";
import PagedList from "../../../components/composites/PagedList";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOperation } from "../../../store/hooks/useOperation";
import PendingRequestRow from "./PendingRequestRow";
import { getPendingRequestsQuery } from "./queries";
import { useRequestAction } from "./useRequestAction";

export default function PendingRequestList({ header }) {
  const requestAction = useRequestAction();
  const { businessId } = useAccount();
  const list = useList(getPendingRequestsQuery(businessId));
  // Says once, above the rows, why their Cancel links are disabled.
  const cancelOperation = useOperation("cancelReviewRequest");
  return (
    <PagedList
      list={list}
      rowComponent={PendingRequestRow}
      header={
        <>
          {header}
          {list.rows.length > 0 ? (
            <OperationNotice hideOffline operation={cancelOperation} />
          ) : null}
        </>
      }
      empty={{
        icon: "paper-plane-outline",
        title: "No requests pending",
        message: "Requests wait here until the customer answers.",
        action: requestAction,
      }}
    />
  );
}
