import { cloneDeep, isPlainObject, union } from "es-toolkit";
import { get, set } from "es-toolkit/compat";
import fc from "fast-check";
import { requestCode, verifyCode } from "sentby-functions/auth/signIn.js";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { executeOperation } from "sentby-functions/core/executeOperation.js";
import { isRefusal } from "sentby-functions/core/refusals.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { getLatestCode } from "../../support/oneTimeCodes.js";
import { operationSamples } from "../../support/operationSamples.js";
import { observeWrites } from "../../support/server/observeWrites.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import {
  applyMutation,
  malformedText,
  malformedValue,
  mutation,
  SEED,
  ZOD_MESSAGE_PATTERN,
} from "./malformedValues.js";

const backend = setUpBackend();
const { services } = backend;

const RUN_COUNT_PER_FIELD = 6;
const ARBITRARY_RUN_COUNT = 10;

let fixture;

beforeAll(async () => {
  fixture = await backend.createBusinessFixture();
});

// A target is `{ name, fieldNames, prepareSample }`. `prepareSample()` returns a valid `input` and a function
// `call(input)`, which passes the input on unchanged.

function createOperationTarget([operationName, { schema }]) {
  async function prepareSample() {
    const { client, input } = await operationSamples[operationName](fixture);
    return {
      input: schema.shape.businessId ? { businessId: client.businessId, ...input } : input,
      call: (rawInput) =>
        executeOperation(services, {
          userId: client.userId,
          data: { operationName, input: rawInput },
        }),
    };
  }
  return { name: operationName, fieldNames: Object.keys(schema.shape), prepareSample };
}

async function prepareCodeRequest() {
  const input = { contact: createUniqueEmail(), countryCode: "US" };
  return { input, call: (data) => requestCode(services, { data }) };
}

async function prepareCodeVerification() {
  const { input, call } = await prepareCodeRequest();
  await call(input);
  const code = getLatestCode(backend.mailer);
  return { input: { ...input, code }, call: (data) => verifyCode(services, { data }) };
}

async function prepareEnvelope() {
  const { userId, businessId } = fixture.owner;
  return {
    input: { operationName: "followBusiness", input: { businessId }, idempotencyKey: "key" },
    call: (data) => executeOperation(services, { userId, data }),
  };
}

const TARGETS = [
  ...Object.entries(operationContracts).map(createOperationTarget),
  { name: "requestCode", fieldNames: [], prepareSample: prepareCodeRequest },
  { name: "verifyCode", fieldNames: [], prepareSample: prepareCodeVerification },
  { name: "executeOperation", fieldNames: [], prepareSample: prepareEnvelope },
];

/** Returns the dotted path of every field in `value`, at any depth. */
function listFieldPaths(value) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listFieldPaths(child).map((path) => `${key}.${path}`),
  ]);
}

function expectCleanRefusal({ error, writtenPaths }) {
  if (!isRefusal(error)) throw error;
  expect(error.httpErrorCode.status).toBeLessThan(500);
  expect(error.details.reason).toMatch(/^[a-z_]+$/);
  expect(error.message).not.toMatch(ZOD_MESSAGE_PATTERN);
  // A wrong code is counted against the rate limit by design.
  expect(writtenPaths.filter((path) => !path.startsWith("rateLimits/"))).toEqual([]);
}

describe.each(TARGETS.map((target, index) => ({ ...target, seed: SEED + index })))(
  "$name",
  ({ fieldNames, prepareSample, seed }) => {
    let sample;

    beforeAll(async () => {
      sample = await prepareSample();
    });

    async function expectSuccessOrRefusal(input) {
      const observation = await observeWrites(() => sample.call(input));
      if (observation.error) expectCleanRefusal(observation);
      else if (observation.writtenPaths.length > 0) sample = await prepareSample();
    }

    test("accepts or cleanly refuses one malformed field", async () => {
      for (const [index, path] of union(fieldNames, listFieldPaths(sample.input)).entries()) {
        const property = fc.asyncProperty(fc.constant(path), mutation, (_, change) => {
          const value = applyMutation(get(sample.input, path), change);
          return expectSuccessOrRefusal(set(cloneDeep(sample.input), path, value));
        });
        await fc.assert(property, {
          seed: seed * 100 + index,
          numRuns: RUN_COUNT_PER_FIELD,
          endOnFailure: true,
        });
      }
    });

    test("accepts or cleanly refuses arbitrary input", async () => {
      const property = fc.asyncProperty(malformedValue, expectSuccessOrRefusal);

      await fc.assert(property, { seed, numRuns: ARBITRARY_RUN_COUNT, endOnFailure: true });
    });
  },
);

test("importCustomers accepts or cleanly refuses a file of malformed cells", async () => {
  const rows = fc.array(fc.tuple(malformedText, malformedText), { minLength: 1, maxLength: 20 });
  const property = fc.asyncProperty(rows, async (cellPairs) => {
    const lines = cellPairs.map(([name, contact]) => `${name},${contact},${contact}`);
    const fileBase64 = Buffer.from(["Name,Phone,Email", ...lines].join("\n")).toString("base64");

    const observation = await observeWrites(() => fixture.owner.importCustomers({ fileBase64 }));

    if (observation.error) expectCleanRefusal(observation);
  });

  await fc.assert(property, { seed: SEED, numRuns: ARBITRARY_RUN_COUNT, endOnFailure: true });
});

test("accepts a name whose comparison key would exceed Firestore's query limit", async () => {
  const consumer = await backend.createUser({ displayName: "\uFDFA".repeat(80) });

  const reviewPromise = consumer.withBusiness(fixture.businessId).leaveReview({ stars: 5 });

  await expect(reviewPromise).resolves.toHaveProperty("reviewId");
});
