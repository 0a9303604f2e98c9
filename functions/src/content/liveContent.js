import { CONTENT_TYPES, getContentPagePath, isLive } from "../contracts/content.js";
import {
  CONTENT_TYPE_TILES,
  formatContentCaption,
  getDealActionLabel,
} from "../contracts/contentLabels.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { loadPagedList } from "../pages/pagedLists.js";
import { getPageUrl } from "../pages/pageUrls.js";

const PAGE_SIZE = 6;
const UPDATE_TYPES = CONTENT_TYPES.filter((type) => type !== "deal");

/** Returns only the public fields of `content`, as partials/contentItem.eta shows them. */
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

function buildLiveQuery(scope, types) {
  return getCollection(scope, "content").where("status", "==", "live").where("type", "in", types);
}

/** Returns the newest live items of `scope.business`. Reads at most `limit` documents. */
export async function listLiveContent(scope, { limit }) {
  const query = buildLiveQuery(scope, CONTENT_TYPES).orderBy("publishAt", "desc").limit(limit);
  const items = await queryDocuments(scope, query);
  return items
    .filter((item) => isLive(item, scope.now))
    .map((item) => buildPublicItem(scope, item));
}

async function loadLiveList(scope, types, cursor) {
  const { items, nextCursor } = await loadPagedList(scope, buildLiveQuery(scope, types), {
    timeField: "publishAt",
    pageSize: PAGE_SIZE,
    cursor,
  });
  const liveItems = items.filter((item) => isLive(item, scope.now));
  if (liveItems.length === 0 && !nextCursor) return null;
  return {
    items: liveItems.map((item) => ({ ...buildPublicItem(scope, item), cursor: item.cursor })),
    nextCursor,
  };
}

/** Deals have their own section and query, so that newer posts never push a deal off the page. */
export const dealsSection = {
  templateName: "partials/contentSection",
  cursorName: "dealsAfter",
  heading: "Deals",
  nextLabel: "More deals",
  load: (scope, cursor) => loadLiveList(scope, ["deal"], cursor),
};

export const updatesSection = {
  templateName: "partials/contentSection",
  cursorName: "postsAfter",
  heading: "News, tips and events",
  nextLabel: "Older posts",
  load: (scope, cursor) => loadLiveList(scope, UPDATE_TYPES, cursor),
};
