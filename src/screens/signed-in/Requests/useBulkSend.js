import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { useOperation } from "../../../store/hooks/useOperation";
import { useTextingHoursConfirm } from "./useTextingHoursConfirm";

function getSuccessMessage({ results }) {
  const sentCount = results.filter(({ outcome }) => outcome === "sent").length;
  return sentCount > 0 && `${formatCount(sentCount, "request")} sent`;
}

/**
 * Returns `sendRequests(customers, channel)` and `resultsById`: null before the first send, then each
 * customer's latest `{ channel, outcome, retryAt? }`.
 */
export function useBulkSend() {
  const operation = useOperation("sendBulkReviewRequests");
  const confirmSendTime = useTextingHoursConfirm();
  const [resultsById, setResultsById] = useState(null);
  const [lastChannel, setLastChannel] = useState(null);

  async function sendRequests(customers, channel) {
    if (!(await confirmSendTime(channel))) return;
    setLastChannel(channel);

    function storeResults({ results }) {
      const entries = results.map((result) => [result.customerId, { ...result, channel }]);
      setResultsById((earlierResults) => ({ ...earlierResults, ...Object.fromEntries(entries) }));
    }

    await operation.execute(
      { customerIds: customers.map(({ id }) => id), channel },
      { successMessage: getSuccessMessage, onSuccess: storeResults },
    );
  }

  return {
    operation,
    sendRequests,
    resultsById,
    activeChannel: operation.isPending ? lastChannel : null,
  };
}
