import { queryDocuments } from "../core/documents.js";

/**
 * Returns `{ documents, nextCursor }` for the page of `query` that starts at `cursor`, a value of
 * the unique field `fieldName`. `nextCursor` is null on the last page.
 */
export async function queryPage(scope, query, { fieldName, cursor, pageSize }) {
  const orderedQuery = query.orderBy(fieldName).limit(pageSize + 1);
  const documents = await queryDocuments(
    scope,
    cursor ? orderedQuery.startAt(cursor) : orderedQuery,
  );
  return {
    documents: documents.slice(0, pageSize),
    nextCursor: documents[pageSize]?.[fieldName] ?? null,
  };
}
