import { createToken } from "../core/crypto.js";
import { queryDocuments } from "../core/documents.js";
import { resolveCustomer } from "../customers/customerRecords.js";
import { createMissingLinkRefusal, getLinkReference, loadLinkScope } from "../pages/tokenLinks.js";

const COLLECTION_NAME = "referralLinks";

async function requireReferrer(scope, customerId) {
  const referrer = await resolveCustomer(scope, customerId);
  if (referrer.erased) throw createMissingLinkRefusal();
  return referrer;
}

/** Returns the token of the customer's personal link, creating the link on the first call. */
export async function findOrCreateReferralLink(scope, customerId) {
  const { services, business, transaction } = scope;
  const referrer = await requireReferrer(scope, customerId);
  const links = services.firestore.collection(COLLECTION_NAME);
  const [link] = await queryDocuments(scope, links.where("customerId", "==", referrer.id).limit(1));
  if (link) return link.id;

  const token = createToken();
  const fields = { businessId: business.id, customerId: referrer.id };
  transaction.create(getLinkReference(scope, COLLECTION_NAME, token), fields);
  return token;
}

/** Returns `scope` with the `link` of `token`, its `business` and the `referrer` customer. */
export async function loadReferralScope(scope, token) {
  const linkScope = await loadLinkScope(scope, COLLECTION_NAME, token);
  return { ...linkScope, referrer: await requireReferrer(linkScope, linkScope.link.customerId) };
}
