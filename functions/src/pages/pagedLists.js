import { FieldPath } from "firebase-admin/firestore";
import { idSchema } from "../contracts/fields.js";
import { queryDocuments } from "../core/documents.js";
import { createNotFoundRefusal } from "../core/refusals.js";

// A paged list is `{ items, nextCursor }`, newest first. Each item has the `cursor` of the page
// that continues after it, so a list can end at any item.

const CURSOR_PATTERN = /^(\d{1,13})\.(.+)$/;
/** Later than every record, so its page starts with the newest one. */
const START_CURSOR = "9999999999999.start";

function parseCursor(cursor) {
  // Cloud Functions parses a query string such as `after[a]=1` into an object.
  const match = typeof cursor === "string" ? CURSOR_PATTERN.exec(cursor) : null;
  const [, milliseconds, recordId] = match ?? [];
  if (!idSchema.safeParse(recordId).success)
    throw createNotFoundRefusal("That page doesn’t exist.");
  return [new Date(Number(milliseconds)), recordId];
}

/** Returns the page of `query` after `cursor`, by `timeField`. Reads `pageSize` + 1 documents. */
export async function loadPagedList(scope, query, { timeField, pageSize, cursor }) {
  const orderedQuery = query
    .orderBy(timeField, "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(pageSize + 1);
  const records = await queryDocuments(
    scope,
    cursor ? orderedQuery.startAfter(...parseCursor(cursor)) : orderedQuery,
  );
  const items = records
    .slice(0, pageSize)
    .map((record) => ({ ...record, cursor: `${record[timeField].getTime()}.${record.id}` }));
  return { items, nextCursor: records.length > pageSize ? items.at(-1).cursor : null };
}

/** Returns `list` with its last item moved to the next page. */
export function shortenPagedList(list) {
  const items = list.items.slice(0, -1);
  return { ...list, items, nextCursor: items.at(-1)?.cursor ?? START_CURSOR };
}
