import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { useOperation } from "../../../store/hooks/useOperation";
import { useRequest } from "../../../store/hooks/useRequest";
import { useOperationForm } from "../../../utils/useOperationForm";

/** `useOperationForm` for the operation `operationName` on `review`. */
export function useReviewForm(operationName, review, formOptions) {
  return useOperationForm({
    operation: useOperation(operationName),
    schema: operationContracts[operationName].schema,
    toInput: (values) => ({ reviewId: review.id, ...values }),
    ...formOptions,
  });
}

/** Tracks progress and failure of `runAction`, which uses the device and so also works offline. */
export function useDeviceAction(runAction) {
  return { ...useRequest(runAction), blocker: null };
}
