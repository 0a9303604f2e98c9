import { parsePhone } from "../core/input.js";
import { createRecord } from "../core/records.js";
import { storeImage } from "../images/images.js";
import { CURRENT_FORMAT_VERSION } from "../migrations/formatVersion.js";
import { buildActiveMembership } from "../team/membershipRecords.js";

export async function createBusiness(userScope) {
  const { services, transaction, now, user } = userScope;
  const { logoBase64, ...profile } = userScope.input;
  const phone = parsePhone(profile.phone, profile.countryCode);
  const reference = services.firestore.collection("businesses").doc();
  const scope = { ...userScope, business: { id: reference.id } };
  const logo = logoBase64 ? await storeImage(scope, logoBase64, "logoBase64") : null;

  transaction.create(reference, {
    ...profile,
    phone,
    logoUrl: logo?.url ?? null,
    logoImageId: logo?.imageId ?? null,
    description: null,
    website: null,
    googleReviewUrl: null,
    openingHours: null,
    requestMessage: null,
    subscriptionStatus: "none",
    billingCustomerId: null,
    setupSteps: { profile: true, logo: logo !== null, firstRequest: false, team: false },
    formatVersion: CURRENT_FORMAT_VERSION,
    createdAt: now,
  });
  createRecord(scope, "memberships", {
    id: user.id,
    ...buildActiveMembership({ user, role: "owner", now }),
  });
  return { businessId: reference.id };
}
