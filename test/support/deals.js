export const DEAL_INPUT = { type: "deal", title: "$25 off drain cleaning", body: "Same week." };

/**
 * Creates a business with one customer and one live deal. `backend` has the functions of
 * `createFixtures`, and `dealInput` overrides fields of `DEAL_INPUT`.
 */
export async function createDealFixture(backend, dealInput) {
  const fixture = await backend.createBusinessFixture();
  const { businessId, owner, getRecord } = fixture;
  const { contentId } = await owner.createContent({ ...DEAL_INPUT, ...dealInput });

  async function createConsumer(userOptions) {
    return (await backend.createUser(userOptions)).withBusiness(businessId);
  }

  /** Requests the deal as a new consumer. */
  async function addRedemption(displayName = "Priya Nair") {
    const consumer = await createConsumer({ displayName });
    return { consumer, ...(await consumer.requestRedemption({ contentId })) };
  }

  return {
    ...fixture,
    contentId,
    createConsumer,
    addRedemption,
    getDeal: () => getRecord("content", contentId),
  };
}
