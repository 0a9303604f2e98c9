/** Awaits `runAction` once, before the Firestore transaction that follows the next `skippedCount`. */
export function runBeforeTransaction({ firestore }, skippedCount, runAction) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let transactionCount = 0;
  firestore.runTransaction = async (...parameters) => {
    transactionCount += 1;
    if (transactionCount > skippedCount) {
      delete firestore.runTransaction;
      await runAction();
    }
    return runTransaction(...parameters);
  };
}
