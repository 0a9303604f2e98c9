import { useEffect, useMemo, useState } from "react";
import { useServices } from "../../../services/ServicesContext";
import { applyTimeout } from "../../../store/callFunction";
import { useAccount } from "../../../store/hooks/useAccount";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { useRequest } from "../../../store/hooks/useRequest";

function toRequestError({ reason, message }) {
  return { reason, message, isRetryable: reason === "billing_unreachable" };
}

/** Asks billing for the status on mount and on reconnect, to learn whether it answers. */
function useIsUnreachable(billingService) {
  const isOnline = useIsOnline();
  const [isUnreachable, setIsUnreachable] = useState(false);
  useEffect(() => {
    if (!isOnline) return;
    applyTimeout(billingService.getStatus()).then(
      () => setIsUnreachable(false),
      () => setIsUnreachable(true),
    );
  }, [billingService, isOnline]);
  return isOnline && isUnreachable;
}

/**
 * `status` comes from the live business document, so it stays the last known one while billing is
 * unreachable. `request.execute({ methodName })` opens a hosted page.
 */
export function useBilling() {
  const { createBillingService } = useServices();
  const { businessId, business } = useAccount();
  const billingService = useMemo(
    () => createBillingService(businessId),
    [createBillingService, businessId],
  );
  // No timeout applies: on iOS the call lasts until the owner closes the page.
  const request = useRequest(
    ({ methodName }) =>
      billingService[methodName]().catch((error) => Promise.reject(toRequestError(error))),
    { access: "owner" },
  );

  return {
    status: business.subscriptionStatus,
    isUnreachable: useIsUnreachable(billingService),
    request,
  };
}
