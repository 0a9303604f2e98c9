import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { optOutContact } from "sentby-functions/requests/optOut.js";
import { createReferralFixture } from "./referralFixtures.js";

/** Adds helpers for tests of rename, merge and erasure to `createReferralFixture`. */
export async function createCustomerFixture(backend) {
  const fixture = await createReferralFixture(backend);
  const { businessId, owner } = fixture;
  const runInBusiness = (callback) =>
    runBusinessTransaction(backend.services, businessId, callback);

  return {
    ...fixture,
    runInBusiness,
    getCustomer: ({ id }) => fixture.getRecord("customers", id),
    optOut: (contact) => runInBusiness((scope) => optOutContact(scope, contact)),
    /** Resolves to the token of the review link. */
    async sendRequest(customer, channel = "email") {
      const { url } = await owner.sendReviewRequest({ customerId: customer.id, channel });
      return url.split("/").pop();
    },
  };
}
