import { getDocuments, queryDocuments } from "../core/documents.js";
import { createRecord, deleteRecord, findRecord, getBusinessReference } from "../core/records.js";

const PAGE_SIZE = 20;

async function followBusiness(scope) {
  const { user, business, now } = scope;
  if (await findRecord(scope, "followers", user.id)) return;
  createRecord(scope, "followers", {
    id: user.id,
    userId: user.id,
    businessId: business.id,
    followedAt: now,
  });
}

async function unfollowBusiness(scope) {
  const follower = await findRecord(scope, "followers", scope.user.id);
  if (follower) deleteRecord(scope, "followers", follower);
}

/** Returns one page, most recently followed first. `nextCursor` is null on the last page. */
async function listFollowedBusinesses(scope) {
  const { services, user, input } = scope;
  const query = services.firestore
    .collectionGroup("followers")
    .where("userId", "==", user.id)
    .orderBy("followedAt", "desc")
    .orderBy("businessId")
    .limit(PAGE_SIZE + 1);
  const { cursor } = input;
  const followers = await queryDocuments(
    scope,
    cursor ? query.startAt(cursor.followedAt, cursor.businessId) : query,
  );
  const references = followers
    .slice(0, PAGE_SIZE)
    .map(({ businessId }) => getBusinessReference(scope, businessId));
  const businesses = (await getDocuments(scope, references)).filter(Boolean);
  const nextFollower = followers[PAGE_SIZE];

  return {
    businesses: businesses.map(({ id, name, category, logoUrl }) => ({
      businessId: id,
      name,
      category,
      logoUrl,
    })),
    nextCursor: nextFollower
      ? { followedAt: nextFollower.followedAt, businessId: nextFollower.businessId }
      : null,
  };
}

export const followerHandlers = { followBusiness, unfollowBusiness, listFollowedBusinesses };
