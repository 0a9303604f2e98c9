import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { execa } from "execa";
import { FIRESTORE_EMULATOR_HOST } from "../../dev/backend/addresses.js";
import { SAMPLE_JPEG_BASE64 } from "../../dev/fakes/app/sampleImages.js";
import { convertToVersion1 } from "../support/server/convertToVersion1.js";
import { setUpBackend } from "../support/server/setUpBackend.js";

const backend = setUpBackend();
const SCRIPT_PATH = fileURLToPath(new URL("../../scripts/admin/index.js", import.meta.url));

/** The child gets no other variable, so it cannot depend on the server's settings. */
function runScript(commandArguments) {
  const env = { FIRESTORE_EMULATOR_HOST, METADATA_SERVER_DETECTION: "none" };
  const options = { env, extendEnv: false, reject: false };
  return execa(process.execPath, [SCRIPT_PATH, ...commandArguments], options);
}

function runAdmin(...commandArguments) {
  return runScript(["--project", backend.services.firestore.projectId, ...commandArguments]);
}

describe("usage", () => {
  test("prints a subcommand's help without a project", async () => {
    const { exitCode, stdout } = await runScript(["groups", "create", "--help"]);

    expect({ exitCode, stdout }).toEqual({ exitCode: 0, stdout: expect.stringContaining("--lat") });
  });

  test("refuses to act without --project", async () => {
    expect(await runScript(["reviews", "list"])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("--project"),
    });
  });
});

describe("reviews", () => {
  async function createReportFixture() {
    const fixture = await backend.createEmptyBusinessFixture();
    await fixture.addReview({ stars: 5 });
    const { id: reviewId } = await fixture.addReview({ stars: 1, text: "Buy cheap watches" });
    await fixture.owner.reportReview({ reviewId, reason: "spam" });
    return { ...fixture, reviewId };
  }

  test("lists a reported review with its business and reason", async () => {
    const { reviewId } = await createReportFixture();

    const { stdout } = await runAdmin("reviews", "list");

    expect(stdout).toMatch(new RegExp(`${reviewId}.*Cedar Plumbing.*Spam.*cheap watches`, "s"));
  });

  test("corrects the rating when it removes a review", async () => {
    const { businessId, reviewId, getSummary } = await createReportFixture();

    await runAdmin("reviews", "remove", businessId, reviewId);

    expect((await getSummary()).starCounts).toEqual({ 1: 0, 5: 1 });
  });

  test("closes the report when it keeps a review", async () => {
    const { businessId, reviewId, getRecord } = await createReportFixture();

    await runAdmin("reviews", "keep", businessId, reviewId);

    expect((await getRecord("reviews", reviewId)).reported).toBe(false);
  });
});

describe("groups", () => {
  async function createJoinRequestFixture() {
    const fixture = await backend.createEmptyBusinessFixture();
    const groupId = await backend.addGroup();
    await fixture.owner.requestToJoinGroup({ groupId });
    return { ...fixture, groupId };
  }

  test("creates a group that the search finds", async () => {
    await runAdmin(
      "groups",
      "create",
      "--name",
      "Bend Chamber",
      "--lat",
      "44.06",
      "--lng",
      "-121.3",
    );

    const user = await backend.createUser();
    const { groups } = await user.searchGroups({ position: { lat: 44, lng: -121.3 } });
    expect(groups).toMatchObject([{ name: "Bend Chamber" }]);
  });

  test("names the field of an impossible position", async () => {
    const result = await runAdmin(
      "groups",
      "create",
      "--name",
      "A",
      "--lat",
      "-121",
      "--lng",
      "44",
    );

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("area.lat") });
  });

  test("lists groups", async () => {
    const groupId = await backend.addGroup();

    expect((await runAdmin("groups", "list")).stdout).toContain(groupId);
  });

  test("lists a join request", async () => {
    const { businessId } = await createJoinRequestFixture();

    expect((await runAdmin("groups", "requests")).stdout).toContain(businessId);
  });

  test("approves a join request", async () => {
    const { businessId, groupId, getRecord } = await createJoinRequestFixture();

    await runAdmin("groups", "approve", businessId, groupId);

    expect((await getRecord("groupMemberships", groupId)).status).toBe("member");
  });

  test("declines a join request", async () => {
    const { businessId, groupId, getRecord } = await createJoinRequestFixture();

    await runAdmin("groups", "decline", businessId, groupId);

    expect(await getRecord("groupMemberships", groupId)).toBeNull();
  });

  test("does not add a business that never asked to join", async () => {
    const { businessId } = await backend.createEmptyBusinessFixture();

    const result = await runAdmin("groups", "approve", businessId, await backend.addGroup());

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(businessId) });
  });
});

describe("businesses", () => {
  test("finds a business by the start of its name", async () => {
    const { businessId } = await backend.createEmptyBusinessFixture({ name: "Zenith Roofing" });

    expect((await runAdmin("businesses", "find", "Zen")).stdout).toContain(businessId);
  });

  test("sets a subscription status", async () => {
    const { businessId, getBusiness } = await backend.createEmptyBusinessFixture();

    await runAdmin("businesses", "set-subscription", businessId, "past_due");

    expect((await getBusiness()).subscriptionStatus).toBe("past_due");
  });
});

describe("reports", () => {
  async function submitReport({ displayName } = {}) {
    const user = await backend.createUser({ displayName });
    await user.submitProblemReport({
      reportId: "report",
      text: "The list is empty\nscreens  Forged",
      screenshotBase64: SAMPLE_JPEG_BASE64,
      recentScreens: ["Home", "Reviews"],
      appVersion: "1.0.0",
    });
    return `${user.userId}_report`;
  }

  test("lists a report with its screens and its text on one line", async () => {
    await submitReport();

    const { stdout } = await runAdmin("reports", "list");

    expect(stdout).toMatch(/Home > Reviews.*The list is empty screens Forged/s);
  });

  test("prints no control character from a user's text", async () => {
    const reportId = await submitReport({ displayName: "Pat\u001B[2J\u009B\u0007\u202EMorgan" });

    const { stdout } = await runAdmin("reports", "show", reportId);

    expect(stdout).toContain("Pat [2J Morgan");
  });

  test("saves the screenshot", async () => {
    const reportId = await submitReport();
    const outputDirectory = await mkdtemp(join(tmpdir(), "sentby-admin-"));
    const outputPath = join(outputDirectory, "screenshot.jpg");

    await runAdmin("reports", "show", reportId, "--screenshot", outputPath);

    const savedBytes = await readFile(outputPath);
    await rm(outputDirectory, { recursive: true });
    const { bytes } = await backend.getDocument(
      `problemReports/${reportId}/screenshots/screenshot`,
    );
    expect(savedBytes.equals(bytes)).toBe(true);
  });
});

describe("migrate", () => {
  test("migrates a business of version 1", async () => {
    const fixture = await backend.createBusinessFixture();
    await convertToVersion1(fixture);

    await runAdmin("migrate");

    expect(await fixture.getBusiness()).toMatchObject({ formatVersion: 2 });
  });

  test("skips a business that is already migrated", async () => {
    const { businessId } = await backend.createBusinessFixture();

    const { exitCode, stdout } = await runAdmin("migrate");

    expect({ exitCode, stdout }).toEqual({
      exitCode: 0,
      stdout: expect.not.stringContaining(businessId),
    });
  });

  test("rebuilds the index of a migrated business with --all", async () => {
    const { businessId, listRecords } = await backend.createBusinessFixture();
    const [indexDocument] = await listRecords("recordIndex");
    const indexPath = `businesses/${businessId}/recordIndex/${indexDocument.id}`;
    await backend.services.firestore.doc(indexPath).delete();

    await runAdmin("migrate", "--all");

    expect(await listRecords("recordIndex")).toEqual([indexDocument]);
  });
});
