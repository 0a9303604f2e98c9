import { orderBy } from "es-toolkit";

/** Adds helpers for referral tests to the result of `createEmptyBusinessFixture`. */
export async function createReferralFixture(backend) {
  const fixture = await backend.createEmptyBusinessFixture();
  const { owner, addCustomer, listRecords } = fixture;

  return {
    ...fixture,
    /** Adds a customer who names `referrer`, a customer or a text, a minute after the last one. */
    async addAnswer(referrer, customerInput = { name: "Dana Reyes" }) {
      const customer = await addCustomer(customerInput);
      const answer =
        typeof referrer === "string"
          ? { referrerText: referrer }
          : { referrerCustomerId: referrer.id };
      backend.clock.advance({ minutes: 1 });
      await owner.addReferralAnswer({ customerId: customer.id, ...answer });
      return customer;
    },
    /** Returns the stored ranking as `[referrerName, count]` rows, in the app's order. */
    async getRanking(countField = "allTimeCount") {
      const tallies = (await listRecords("referrers")).filter((tally) => tally[countField] > 0);
      return orderBy(tallies, [countField, "lastAnsweredAt"], ["desc", "desc"]).map((tally) => [
        tally.referrerName,
        tally[countField],
      ]);
    },
  };
}
