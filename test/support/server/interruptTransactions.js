/** Runs `callback` while every Firestore transaction after the first `allowedCount` fails. */
export async function interruptTransactions({ firestore }, allowedCount, callback) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let transactionCount = 0;
  firestore.runTransaction = (...parameters) => {
    transactionCount += 1;
    if (transactionCount <= allowedCount) return runTransaction(...parameters);
    return Promise.reject(new Error(`Interrupted at transactionCount=${transactionCount}`));
  };
  try {
    return await callback();
  } finally {
    delete firestore.runTransaction;
  }
}
