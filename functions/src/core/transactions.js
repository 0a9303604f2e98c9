import DataLoader from "dataloader";
import { isEqual, memoize, noop } from "es-toolkit";
import { setWith } from "es-toolkit/compat";
import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { logger } from "firebase-functions";
import { createBusyRefusal } from "./refusals.js";

const MAX_ATTEMPTS = 10;

/**
 * A Firestore transaction that defers its writes until the callback returns, so domain functions
 * can read and write in any order. Reads never see the writes of the same transaction, so each
 * document and each query is fetched once, and concurrent document reads share one round trip.
 */
class DeferredTransaction {
  #transaction;
  #loadDocument;
  #queryReads = [];
  #readPromises = [];
  #isClosed = false;
  #writes = [];
  #createdPaths = new Set();
  #incrementsByPath = new Map();
  #transformsByPath = new Map();
  afterCommitCallbacks = [];

  constructor(transaction) {
    this.#transaction = transaction;
    const readDocuments = (references) => this.#read(() => transaction.getAll(...references));
    // DataLoader's own cache would delay a document that is already here until the next batch.
    const loader = new DataLoader(readDocuments, { cache: false });
    this.#loadDocument = memoize((reference) => loader.load(reference), {
      getCacheKey: ({ path }) => path,
    });
  }

  #read(startRead) {
    if (this.#isClosed) return Promise.reject(new Error("Read after the transaction ended"));
    const readPromise = startRead();
    this.#readPromises.push(readPromise);
    return readPromise;
  }

  /**
   * Refuses further reads and waits for the running ones. When one branch of a `Promise.all`
   * throws, the others go on, and the SDK would open a new transaction for a read after the
   * rollback. Nothing ends that transaction, so it would hold its locks until it expires.
   */
  async closeReads() {
    this.#isClosed = true;
    await Promise.allSettled(this.#readPromises);
  }

  get(query) {
    const earlierRead = this.#queryReads.find((read) => read.query.isEqual(query));
    if (earlierRead) return earlierRead.snapshotPromise;
    const snapshotPromise = this.#read(() => this.#transaction.get(query));
    this.#queryReads.push({ query, snapshotPromise });
    return snapshotPromise;
  }

  getAll(...references) {
    return Promise.all(references.map((reference) => this.#loadDocument(reference)));
  }

  /** Adds `references` to the next round trip. The later read of each one reports any failure. */
  preload(...references) {
    this.getAll(...references).catch(noop);
  }

  isCreating(reference) {
    return this.#createdPaths.has(reference.path);
  }

  create(reference, fields) {
    this.#createdPaths.add(reference.path);
    this.#writes.push(() => this.#transaction.create(reference, fields));
  }

  set(reference, fields, options = {}) {
    this.#writes.push(() => this.#transaction.set(reference, fields, options));
  }

  update(reference, changes) {
    this.#writes.push(() => this.#transaction.update(reference, changes));
  }

  delete(reference) {
    this.#writes.push(() => this.#transaction.delete(reference));
  }

  /** Adds `amount` to the dotted `fieldPath` without reading, and creates a missing document. */
  increment(reference, fieldPath, amount) {
    const entry = this.#incrementsByPath.get(reference.path) ?? { reference, amounts: {} };
    entry.amounts[fieldPath] = (entry.amounts[fieldPath] ?? 0) + amount;
    this.#incrementsByPath.set(reference.path, entry);
  }

  /**
   * Replaces the document with `transformFields(fields)`, where null stands for a missing document.
   * Calls for one document apply in order. `isNew` skips the read of a document that cannot exist.
   */
  transform(reference, transformFields, { isNew = false } = {}) {
    const entry = this.#transformsByPath.get(reference.path) ?? { reference, isNew, callbacks: [] };
    entry.callbacks.push(transformFields);
    this.#transformsByPath.set(reference.path, entry);
    if (!isNew) this.preload(reference);
  }

  async #resolveTransform({ reference, isNew, callbacks }) {
    const storedFields = isNew ? null : ((await this.#loadDocument(reference)).data() ?? null);
    const fields = callbacks.reduce((result, callback) => callback(result), storedFields);
    if (isEqual(fields, storedFields)) return;
    if (fields) this.set(reference, fields);
    else this.delete(reference);
  }

  /** Runs `callback` once, after the commit. The transaction body itself may run several times. */
  afterCommit(callback) {
    this.afterCommitCallbacks.push(callback);
  }

  async applyWrites() {
    const transforms = [...this.#transformsByPath.values()];
    await Promise.all(transforms.map((transform) => this.#resolveTransform(transform)));
    this.#writes.forEach((applyWrite) => applyWrite());
    for (const { reference, amounts } of this.#incrementsByPath.values()) {
      const changedAmounts = Object.entries(amounts).filter(([, amount]) => amount !== 0);
      if (changedAmounts.length === 0) continue;
      const fields = {};
      for (const [fieldPath, amount] of changedAmounts) {
        setWith(fields, fieldPath, FieldValue.increment(amount), Object);
      }
      this.#transaction.set(reference, fields, { merge: true });
    }
  }
}

function throwTransactionError(error) {
  if (error.code !== GrpcStatus.ABORTED) throw error;
  logger.warn(`Transaction aborted after maxAttempts=${MAX_ATTEMPTS}: ${error.message}`);
  throw createBusyRefusal();
}

/**
 * Calls `callback` with a copy of `scope` (at least `{ services }`) that also has `transaction` and
 * `now`, commits, awaits the `afterCommit` callbacks and returns the callback's result.
 */
export async function runTransaction(scope, callback) {
  const { firestore, clock } = scope.services;
  let transaction;
  const result = await firestore
    .runTransaction(
      async (firestoreTransaction) => {
        transaction = new DeferredTransaction(firestoreTransaction);
        try {
          const callbackResult = await callback({ ...scope, transaction, now: clock.getNow() });
          await transaction.applyWrites();
          return callbackResult;
        } finally {
          await transaction.closeReads();
        }
      },
      { maxAttempts: MAX_ATTEMPTS },
    )
    .catch(throwTransactionError);
  for (const afterCommitCallback of transaction.afterCommitCallbacks) await afterCommitCallback();
  return result;
}
