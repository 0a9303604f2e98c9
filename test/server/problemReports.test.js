import sharp from "sharp";
import { setUpBackend } from "../support/server/setUpBackend.js";

const backend = setUpBackend();

const REPORT = {
  reportId: "report-1",
  text: "The list is empty.",
  recentScreens: ["Home", "Reviews"],
  appVersion: "1.0.0",
};

async function listReports(userId) {
  const reports = await backend.listDocuments("problemReports");
  return reports.filter((report) => report.userId === userId);
}

test("stores a report once when it is resent after its idempotency record expired", async () => {
  const user = await backend.createUser();
  await user.submitProblemReport(REPORT);
  backend.clock.advance({ days: 30 });

  await user.submitProblemReport(REPORT);

  expect(await listReports(user.userId)).toHaveLength(1);
});

test("accepts a report about a business that no longer exists", async () => {
  const user = await backend.createUser();

  await user.submitProblemReport({ ...REPORT, activeBusinessId: "deleted" });

  expect(await listReports(user.userId)).toMatchObject([{ businessId: "deleted" }]);
});

test("strips the metadata of a screenshot", async () => {
  const user = await backend.createUser();
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: "white" } })
    .withExif({ IFD0: { Copyright: "private" } })
    .jpeg()
    .toBuffer();

  await user.submitProblemReport({ ...REPORT, screenshotBase64: jpeg.toString("base64") });

  const [{ screenshotUrl }] = await listReports(user.userId);
  const { bytes } = await backend.getDocument(screenshotUrl);
  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
});

test("refuses a screenshot that is not a JPEG", async () => {
  const user = await backend.createUser();

  const resultPromise = user.submitProblemReport({ ...REPORT, screenshotBase64: btoa("<svg/>") });

  await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "screenshotBase64" } });
});

test("refuses a user's 21st report within an hour", async () => {
  const user = await backend.createUser();
  for (let index = 0; index < 20; index += 1) {
    await user.submitProblemReport({ ...REPORT, reportId: `report-${index}` });
  }

  const resultPromise = user.submitProblemReport({ ...REPORT, reportId: "report-20" });

  await expect(resultPromise).rejects.toMatchObject({ details: { reason: "rate_limited" } });
});
