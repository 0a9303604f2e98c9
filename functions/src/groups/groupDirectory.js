import { pick } from "es-toolkit";
import { listLiveContent } from "../content/liveContent.js";
import { getDocuments } from "../core/documents.js";
import { getBusinessReference } from "../core/records.js";
import { getPageUrl } from "../pages/pageUrls.js";
import { loadPublicRating } from "../reviews/publicReviews.js";
import { getPublicGroup, requireGroup } from "./groupRecords.js";
import { queryPage } from "./queryPage.js";

// A page reads at most 50 documents: the group, 9 memberships, and 5 for each business.
const PAGE_SIZE = 8;
const CONTENT_COUNT_PER_BUSINESS = 3;

async function loadListing(scope) {
  const { services, business } = scope;
  const [rating, content] = await Promise.all([
    loadPublicRating(scope),
    listLiveContent(scope, { limit: CONTENT_COUNT_PER_BUSINESS }),
  ]);
  return {
    businessId: business.id,
    ...pick(business, ["name", "category", "townName", "logoUrl"]),
    url: getPageUrl(services, `/b/${business.id}`),
    rating: pick(rating, ["average", "countText"]),
    content,
  };
}

/** Returns a group and one page of its businesses, each with its rating and newest live content. */
export async function loadGroupDirectory(scope, { groupId, cursor }) {
  const group = await requireGroup(scope, groupId);
  const query = scope.services.firestore
    .collectionGroup("groupMemberships")
    .where("groupId", "==", groupId)
    .where("status", "==", "member");
  const { documents: memberships, nextCursor } = await queryPage(scope, query, {
    fieldName: "businessId",
    cursor,
    pageSize: PAGE_SIZE,
  });
  const references = memberships.map(({ businessId }) => getBusinessReference(scope, businessId));
  // A business that is being deleted loses its document before its group memberships.
  const businesses = (await getDocuments(scope, references)).filter(Boolean);
  const listings = await Promise.all(
    businesses.map((business) => loadListing({ ...scope, business })),
  );
  return { group: getPublicGroup(group), businesses: listings, nextCursor };
}
