const PAGE_SIZE = 300;

/** Calls `processPage(references)`, which must make them stop matching, until `query` is empty. */
export async function processMatches(query, processPage) {
  let snapshot;
  do {
    snapshot = await query.select().limit(PAGE_SIZE).get();
    await processPage(snapshot.docs.map(({ ref: reference }) => reference));
  } while (snapshot.size === PAGE_SIZE);
}

export function deleteMatches(query) {
  return processMatches(query, (references) => {
    const batch = query.firestore.batch();
    references.forEach((reference) => batch.delete(reference));
    return batch.commit();
  });
}
