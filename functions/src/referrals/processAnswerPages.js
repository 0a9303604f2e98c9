import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";

const PAGE_SIZE = 100;

/**
 * Calls `processPage(scope, answers)`, in one transaction per page, for the answers that have every
 * field value of `filters`. `processPage` returns how many it changed, and this returns the sum.
 */
export async function processAnswerPages(scope, filters, processPage) {
  const query = Object.entries(filters)
    .reduce(
      (filteredQuery, [fieldName, value]) => filteredQuery.where(fieldName, "==", value),
      getCollection(scope, "referralAnswers"),
    )
    .orderBy("__name__")
    .limit(PAGE_SIZE);

  let changedCount = 0;
  let pageQuery = query;
  while (pageQuery) {
    const page = await runTransaction(scope, async (pageScope) => {
      const answers = await queryDocuments(pageScope, pageQuery);
      return { answers, changedCount: await processPage(pageScope, answers) };
    });
    changedCount += page.changedCount;
    pageQuery = page.answers.length === PAGE_SIZE && query.startAfter(page.answers.at(-1).id);
  }
  return changedCount;
}
