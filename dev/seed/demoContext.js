import { addDuration } from "sentby-functions/core/time.js";

/** Returns the helpers that every seed step and screenshot scene uses to act on the demo data. */
export function createDemoContext(backend) {
  const startedAt = new Date();

  async function findBusinessId(name) {
    const businesses = backend.services.firestore.collection("businesses");
    const { docs } = await businesses.where("name", "==", name).limit(1).get();
    if (docs.length === 0) throw new Error(`Demo data has no business with name="${name}"`);
    return docs[0].id;
  }

  return {
    backend,
    findBusinessId,
    /** Sets the backend's clock. `dayCount` may be fractional. */
    setDaysAgo(dayCount) {
      backend.clock.setNow(addDuration(startedAt, { days: -dayCount }));
    },
    /** Returns the client of `user`, an entry of `demoUsers`, acting on the named business. */
    async getClient(user, businessName = "Harbor Plumbing") {
      const client = await backend.signIn(user);
      return client.withBusiness(await findBusinessId(businessName));
    },
  };
}
