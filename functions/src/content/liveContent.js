import { CONTENT_TYPES, getContentPagePath, isLive } from "../contracts/content.js";
import {
  CONTENT_TYPE_TILES,
  formatContentCaption,
  getDealActionLabel,
} from "../contracts/contentLabels.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { getPageUrl } from "../pages/pageUrls.js";

const UPDATE_TYPES = CONTENT_TYPES.filter((type) => type !== "deal");

function buildPublicItem({ services, business, now }, content) {
  const { id, type, title, body, photoUrl } = content;
  const label = type === "deal" ? getDealActionLabel(content) : null;
  return {
    id,
    type,
    title,
    body,
    photoUrl,
    ...CONTENT_TYPE_TILES[type],
    caption: formatContentCaption(content, business.timeZone, now),
    action: label && { label, url: getPageUrl(services, getContentPagePath(business.id, content)) },
  };
}

/**
 * Returns the newest live items of `scope.business`, with only their public fields, as
 * partials/contentItem.eta shows them. Reads at most `limit` documents.
 */
export async function listLiveContent(scope, { types = CONTENT_TYPES, limit }) {
  const query = getCollection(scope, "content")
    .where("status", "==", "live")
    .where("type", "in", types)
    .orderBy("publishAt", "desc")
    .limit(limit);
  const items = await queryDocuments(scope, query);
  return items
    .filter((item) => isLive(item, scope.now))
    .map((item) => buildPublicItem(scope, item));
}

/** Deals have their own section and query, so that newer posts never push a deal off the page. */
function createSection({ slot, heading, types }) {
  return {
    slot,
    templateName: "partials/contentSection",
    async load(scope) {
      const items = await listLiveContent(scope, { types, limit: 6 });
      return items.length === 0 ? null : { heading, items };
    },
  };
}

export const dealsSection = createSection({
  slot: "beforeReviews",
  heading: "Deals",
  types: ["deal"],
});

export const updatesSection = createSection({
  slot: "afterReviews",
  heading: "News, tips and events",
  types: UPDATE_TYPES,
});
