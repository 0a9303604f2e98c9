import { uniq } from "es-toolkit";
import { SAMPLE_JPEG_BASE64 } from "../../dev/fakes/app/sampleImages.js";
import { operationSamples } from "../support/operationSamples.js";
import { createMarkupFixture, pageSamples } from "../support/pageSamples.js";
import { requestPage } from "../support/requestPage.js";
import { observeWrites } from "../support/server/observeWrites.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import {
  MEMBER_READABLE_COLLECTIONS,
  SERVER_ONLY_BUSINESS_COLLECTIONS,
  SERVER_ONLY_ROOT_COLLECTIONS,
  SERVER_ONLY_USER_COLLECTIONS,
} from "./collections.js";

const backend = setUpBackend();

// businessData.test.js and userData.test.js test these by name.
const INDIVIDUALLY_TESTED_COLLECTIONS = [
  "businesses",
  "problemReports/screenshots",
  "users",
  "users/notifications",
];

async function runEverySample() {
  const fixture = await createMarkupFixture(backend);
  for (const [operationName, prepareSample] of Object.entries(operationSamples)) {
    const { client, input } = await prepareSample(fixture);
    await client[operationName](input);
  }
  for (const [route, prepareSample] of Object.entries(pageSamples)) {
    await requestPage(fixture, route, await prepareSample(fixture));
  }
  const { client, input } = await operationSamples.submitProblemReport(fixture);
  await client.submitProblemReport({ ...input, screenshotBase64: SAMPLE_JPEG_BASE64 });
  await backend.runScheduledJobs();
}

/** "businesses/a/reviews/b" becomes "businesses/reviews". */
function getCollectionPattern(documentPath) {
  return documentPath
    .split("/")
    .filter((_, index) => index % 2 === 0)
    .join("/");
}

test("the rules tests cover exactly the collections that the server writes", async () => {
  const testedCollections = [
    ...INDIVIDUALLY_TESTED_COLLECTIONS,
    ...SERVER_ONLY_ROOT_COLLECTIONS,
    ...SERVER_ONLY_USER_COLLECTIONS.map((name) => `users/${name}`),
    ...[...MEMBER_READABLE_COLLECTIONS, ...SERVER_ONLY_BUSINESS_COLLECTIONS].map(
      (name) => `businesses/${name}`,
    ),
  ];

  const { error, writtenPaths } = await observeWrites(runEverySample);

  expect(error).toBeUndefined();
  expect(uniq(writtenPaths.map(getCollectionPattern)).sort()).toEqual(testedCollections.sort());
});
