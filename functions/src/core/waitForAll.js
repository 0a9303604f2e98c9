/** Waits for every promise, also when one fails, and then throws the failures of `taskName`. */
export async function waitForAll(promises, taskName) {
  const results = await Promise.allSettled(promises);
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${results.length} ${taskName} failed`);
  }
}
