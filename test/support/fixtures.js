import { randomUUID } from "node:crypto";
import { createPermissions } from "sentby-functions/contracts/access.js";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createGroup } from "sentby-functions/groups/groupAdministration.js";
import { createReview } from "sentby-functions/reviews/createReview.js";
import { notifyTeam } from "sentby-functions/reviews/notificationJobs.js";
import { buildActiveMembership } from "sentby-functions/team/membershipRecords.js";

export const BUSINESS_INPUT = {
  name: "Cedar Plumbing",
  category: "plumber",
  phone: "503-555-0100",
  serviceArea: { lat: 45.52, lng: -122.68, radiusKm: 25 },
  townName: "Portland, OR",
  timeZone: "America/Los_Angeles",
  countryCode: "US",
};

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns the fixture functions for `backend`, a result of `createDevBackend`. */
export function createFixtures(backend) {
  function createUser({ displayName = "Pat Morgan", contact = createUniqueEmail() } = {}) {
    return backend.signIn({ contact, displayName });
  }

  /** Creates a business without customers. Other options override fields of `BUSINESS_INPUT`. */
  async function createEmptyBusinessFixture({ subscriptionStatus = "active", ...profile } = {}) {
    const user = await createUser({ displayName: "Olivia Grant" });
    const { businessId } = await user.createBusiness({ ...BUSINESS_INPUT, ...profile });
    await backend.setSubscriptionStatus(businessId, subscriptionStatus);
    const owner = user.withBusiness(businessId);
    const businessPath = `businesses/${businessId}`;
    const getRecord = (collectionName, id) =>
      backend.getDocument(`${businessPath}/${collectionName}/${id}`);

    return {
      businessId,
      owner,
      services: backend.services,
      addGroup,
      createUser,
      getRecord,
      getBusiness: () => backend.getDocument(businessPath),
      getSummary: () => getRecord("totals", "summary"),
      listRecords: (collectionName) => backend.listDocuments(`${businessPath}/${collectionName}`),

      /** Creates a customer and returns the stored record. */
      async addCustomer(input) {
        const { customerId } = await owner.createCustomer(input);
        return getRecord("customers", customerId);
      },

      /** Stores a review without a request and returns it. Without `customer`, it creates one. */
      async addReview({ customer, customerName = "Dana Reyes", stars = 5, text = null } = {}) {
        const customerId =
          customer?.id ?? (await owner.createCustomer({ name: customerName })).customerId;
        const reviewer = await getRecord("customers", customerId);
        const review = await runBusinessTransaction(backend.services, businessId, (scope) =>
          createReview(scope, { customer: reviewer, stars, text }),
        );
        // No trigger fires in a test's own project.
        await notifyTeam(backend.services, { businessId, reviewId: review.id });
        return review;
      },

      /** Adds an active member without an invitation and returns the member's client. */
      async addMember({ permissionNames = [], role = "pro", displayName = "Luis Torres" } = {}) {
        const client = await createUser({ displayName });
        const membership = buildActiveMembership({
          user: await backend.getDocument(`users/${client.userId}`),
          role,
          permissions: createPermissions(permissionNames),
          now: backend.clock.getNow(),
        });
        const membershipPath = `${businessPath}/memberships/${client.userId}`;
        await backend.services.firestore.doc(membershipPath).set(membership);
        return client.withBusiness(businessId);
      },
    };
  }

  /** Creates a business with one `customer`, who has a phone number and a unique email. */
  async function createBusinessFixture(options) {
    const fixture = await createEmptyBusinessFixture(options);
    const customer = await fixture.addCustomer({
      name: "Alex Moreno",
      phone: "503-555-0142",
      email: createUniqueEmail(),
    });
    return { ...fixture, customer };
  }

  /** Creates a group, in central Portland unless `fields` has an `area`, and returns its id. */
  async function addGroup(fields) {
    const input = { name: "Eastside Chamber", area: { lat: 45.52, lng: -122.68 }, ...fields };
    return (await createGroup(backend.services, input)).groupId;
  }

  return { addGroup, createUser, createEmptyBusinessFixture, createBusinessFixture };
}
