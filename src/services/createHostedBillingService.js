import { doc, getDocFromServer, onSnapshot } from "firebase/firestore";

import { createBillingError } from "./createBillingError";

/**
 * BillingService over hosted pages. Only the server changes `subscriptionStatus`, so the outcome
 * of `startPlan` and `managePlan` arrives through `onStatusChange`.
 */
export function createHostedBillingService({
  businessId,
  firestore,
  openPage,
  startUrl,
  manageUrl,
}) {
  const businessRef = doc(firestore, "businesses", businessId);

  async function getStatus() {
    try {
      return (await getDocFromServer(businessRef)).get("subscriptionStatus");
    } catch (error) {
      const isRefused = error.code === "permission-denied";
      throw createBillingError(isRefused ? "billing_refused" : "billing_unreachable", error);
    }
  }

  async function openBillingPage(pageUrl) {
    const url = new URL(pageUrl);
    url.searchParams.set("businessId", businessId);
    try {
      await openPage(url.toString());
    } catch (error) {
      throw createBillingError("billing_unreachable", error);
    }
  }

  function onStatusChange(listener) {
    let lastStatus;
    return onSnapshot(businessRef, {
      next(snapshot) {
        const status = snapshot.get("subscriptionStatus");
        if (status === undefined || status === lastStatus) return;
        lastStatus = status;
        listener(status);
      },
      // The listener ends when the user loses access; the last known status stands.
      error() {},
    });
  }

  return {
    getStatus,
    startPlan: () => openBillingPage(startUrl),
    managePlan: () => openBillingPage(manageUrl),
    onStatusChange,
  };
}
