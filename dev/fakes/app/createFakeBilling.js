import { createBillingError } from "../../../src/services/createBillingError";
import { createHostedBillingService } from "../../../src/services/createHostedBillingService";

/**
 * The production BillingService, pointed at the emulator's fake billing page, plus controls.
 * Without `openPage` nobody can fill in that page, so `startPlan` completes the checkout itself.
 */
export function createFakeBilling({ firestore, billingUrl, openPage }) {
  const settings = { delayMs: 0, failureReason: null, checkoutStatus: "active" };
  const calls = [];

  async function setStatus(businessId, status) {
    const response = await fetch(`${billingUrl}/status`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ businessId, status }),
    });
    if (!response.ok) {
      throw new Error(
        `Fake billing returned HTTP ${response.status}: businessId=${businessId}, status=${status}`,
      );
    }
  }

  function createBillingService(businessId) {
    const hostedService = createHostedBillingService({
      businessId,
      firestore,
      openPage: openPage ?? (() => {}),
      startUrl: billingUrl,
      manageUrl: billingUrl,
    });

    async function callMethod(methodName) {
      calls.push({ methodName, businessId });
      if (settings.delayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, settings.delayMs));
      }
      if (settings.failureReason) throw createBillingError(settings.failureReason);
      return hostedService[methodName]();
    }

    return {
      getStatus: () => callMethod("getStatus"),
      async startPlan() {
        await callMethod("startPlan");
        if (!openPage) await setStatus(businessId, settings.checkoutStatus);
      },
      managePlan: () => callMethod("managePlan"),
      onStatusChange: hostedService.onStatusChange,
    };
  }

  const billingControls = {
    calls,
    setStatus,
    setDelay(delayMs) {
      settings.delayMs = delayMs;
    },
    setFailure(failureReason) {
      settings.failureReason = failureReason;
    },
    setCheckoutStatus(checkoutStatus) {
      settings.checkoutStatus = checkoutStatus;
    },
  };

  return { createBillingService, billingControls };
}
