import { operationSamples } from "../../support/operationSamples.js";
import { recountTotals } from "../../support/server/recountTotals.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

test("overlapping scheduled runs expire, end and age out each record once", async () => {
  const fixture = await backend.createEmptyBusinessFixture();
  for (const operationName of ["sendReviewRequest", "createContent", "addReferralAnswer"]) {
    const { client, input } = await operationSamples[operationName](fixture);
    await client[operationName](input);
  }
  backend.clock.advance({ days: 91 });

  await Promise.all([backend.runScheduledJobs(), backend.runScheduledJobs()]);

  const { storedTotals, recountedTotals } = await recountTotals(fixture);
  expect(storedTotals).toEqual(recountedTotals);
  expect(storedTotals).toMatchObject({ "summary.contentCounts.ended": 1 });
  expect(await fixture.listRecords("reviewRequests")).toMatchObject([{ status: "expired" }]);
});
