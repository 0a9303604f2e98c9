import { once } from "node:events";
import express from "express";
import fc from "fast-check";
import { createPagesApp } from "sentby-functions/pages/createPagesApp.js";
import { createMarkupFixture, pageSamples } from "../../support/pageSamples.js";
import { encodeBody, requestPage } from "../../support/requestPage.js";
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

const RUN_COUNT_PER_FIELD = 4;
const BODY_RUN_COUNT = 8;
// Node refuses a longer request line before the app sees it.
const MAX_URL_VALUE_LENGTH = 2000;

const CONTENT_TYPES = [
  undefined,
  "application/json",
  "application/json; charset=koi8-r",
  "application/x-www-form-urlencoded",
  "application/octet-stream",
  "multipart/form-data; boundary=a",
  "text/plain",
];

let fixture;
let hostServer;
const baseUrls = {};

/** Like Cloud Functions, parses the query string and every body type before the app runs. */
function createHostApp() {
  const options = {
    limit: "10mb",
    verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
  };
  return express()
    .set("env", "test")
    .set("query parser", "extended")
    .use((request, response, next) => {
      Object.defineProperty(request, "query", { value: request.query });
      next();
    })
    .use(express.json(options), express.text(options))
    .use(
      express.urlencoded({ ...options, extended: true }),
      express.raw({ ...options, type: "*/*" }),
    )
    .use(createPagesApp(backend.services));
}

beforeAll(async () => {
  fixture = await createMarkupFixture(backend);
  hostServer = createHostApp().listen(0, "127.0.0.1");
  await once(hostServer, "listening");
  baseUrls.direct = backend.getPageUrl("");
  baseUrls.hosted = `http://127.0.0.1:${hostServer.address().port}`;
});

afterAll(() => {
  hostServer.close();
  hostServer.closeAllConnections();
});

const hostName = fc.constantFrom("direct", "hosted");

const pathSegment = fc.oneof(
  malformedText.map((text) => encodeURIComponent(text.toWellFormed().slice(0, 200).toWellFormed())),
  fc.constantFrom(
    "%",
    "%E0%A4%A",
    "%ED%A0%80",
    "%2e%2e%2f",
    "A".repeat(22),
    `__${"A".repeat(18)}__`,
  ),
);

const queryValue = malformedValue.filter(
  (value) => JSON.stringify(value ?? null).length < MAX_URL_VALUE_LENGTH,
);

const encodedBody = fc.record({
  contentType: fc.constantFrom(...CONTENT_TYPES),
  body: fc.oneof(
    fc.constant(undefined),
    malformedText,
    malformedValue.map((value) => JSON.stringify(value)),
  ),
});

describe.each(Object.keys(pageSamples).map((route, index) => [route, SEED + index]))(
  "%s",
  (route, seed) => {
    const prepareSample = async () => ({
      params: {},
      query: {},
      fields: {},
      ...(await pageSamples[route](fixture)),
    });
    const paramNames = [...route.matchAll(/:(\w+)/g)].map(([, name]) => name);
    let sample;

    beforeAll(async () => {
      sample = await prepareSample();
    });

    async function expectSuccessOrRefusal(host, overrides) {
      const request = { ...sample, ...overrides, baseUrl: baseUrls[host] };
      const {
        result: response,
        error,
        writtenPaths,
      } = await observeWrites(() => requestPage(fixture, route, request));
      if (error) throw error;
      const text = await response.text();

      expect(response.status).toBeLessThan(500);
      if (!sample.isJson) expect(text).not.toMatch(ZOD_MESSAGE_PATTERN);
      // A wrong code is counted against the rate limit by design.
      const recordPaths = writtenPaths.filter((path) => !path.startsWith("rateLimits/"));
      if (response.status >= 400 || route.startsWith("GET")) expect(recordPaths).toEqual([]);
      else if (recordPaths.length > 0) sample = await prepareSample();
    }

    /** Checks `buildOverrides(name, value)` for each of `names` and several values of `arbitrary`. */
    async function checkEachField(names, arbitrary, buildOverrides) {
      for (const [index, name] of names.entries()) {
        const property = fc.asyncProperty(
          hostName,
          fc.constant(name),
          arbitrary,
          (host, _, value) => expectSuccessOrRefusal(host, buildOverrides(name, value)),
        );
        await fc.assert(property, {
          seed: seed * 100 + index,
          numRuns: RUN_COUNT_PER_FIELD,
          endOnFailure: true,
        });
      }
    }

    if (paramNames.length > 0) {
      test("accepts or cleanly refuses a malformed path parameter", () =>
        checkEachField(paramNames, pathSegment, (name, value) => ({
          params: { ...sample.params, [name]: value },
        })));
    }

    if (route.startsWith("GET")) {
      test("accepts or cleanly refuses a malformed query string", () =>
        checkEachField([...Object.keys(sample.query), "__proto__"], queryValue, (name, value) => ({
          query: { [name]: value },
        })));
    } else {
      test("accepts or cleanly refuses one malformed field", () =>
        checkEachField(
          [...Object.keys(sample.fields), "__proto__"],
          fc.tuple(mutation, fc.boolean()),
          (name, [change, isJson]) => {
            const fields = { ...sample.fields, [name]: applyMutation(sample.fields[name], change) };
            return { encodedBody: encodeBody(fields, sample.isJson || isJson) };
          },
        ));

      test("accepts or cleanly refuses an arbitrary or missing body of any content type", async () => {
        const property = fc.asyncProperty(hostName, encodedBody, (host, body) =>
          expectSuccessOrRefusal(host, { encodedBody: body }),
        );

        await fc.assert(property, { seed, numRuns: BODY_RUN_COUNT, endOnFailure: true });
      });
    }
  },
);

test("responds with 404 to a review cursor that the host parsed into an object", async () => {
  const request = { baseUrl: baseUrls.hosted, query: { after: { toString: 1 } } };

  const { status } = await requestPage(fixture, "GET /b/:businessId", request);

  expect(status).toBe(404);
});

test("responds with 400 to a billing event whose id has a lone surrogate", async () => {
  const route = "POST /billing/webhook";
  const { fields } = await pageSamples[route](fixture);

  const { status } = await requestPage(fixture, route, {
    fields: { ...fields, eventId: "\uD800" },
    isJson: true,
  });

  expect(status).toBe(400);
});
