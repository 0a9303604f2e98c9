import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { useOperation } from "../../../store/hooks/useOperation";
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
