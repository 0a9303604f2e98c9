import { SAMPLE_JPEG_BASE64 } from "../../../dev/fakes/app/sampleImages.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock, createEmptyBusinessFixture } = backend;

const NOW = Date.parse("2030-01-10T18:00:00Z");
const DAY_MS = 86_400_000;
const POST = { type: "post", title: "New van", body: "It is blue." };
const DEAL = {
  type: "deal",
  title: "$25 off",
  body: "",
  dealTerms: "One each",
  redemptionLimit: 5,
};

beforeEach(() => clock.setNow(NOW));

async function createContentFixture(input) {
  const fixture = await createEmptyBusinessFixture();
  const { contentId } = await fixture.owner.createContent(input);
  return { ...fixture, contentId, getContent: () => fixture.getRecord("content", contentId) };
}

describe("createContent", () => {
  test("makes an item without publishAt live at once", async () => {
    const { owner, getContent } = await createContentFixture(DEAL);

    expect(await getContent()).toMatchObject({
      ...DEAL,
      status: "live",
      publishAt: new Date(NOW),
      authorMembershipId: owner.userId,
    });
  });

  test("stores no deal terms or limit on another type", async () => {
    const { getContent } = await createContentFixture({ ...DEAL, type: "tip" });

    expect(await getContent()).toMatchObject({ dealTerms: null, redemptionLimit: null });
  });

  test("accepts a title and a body at their limits", async () => {
    const input = { ...POST, title: "t".repeat(80), body: "b".repeat(2000) };

    const { getContent } = await createContentFixture(input);

    expect(await getContent()).toMatchObject(input);
  });

  test.each([
    ["a blank title", { title: " " }, "title"],
    ["a title of 81 characters", { title: "t".repeat(81) }, "title"],
    ["a body of 2,001 characters", { body: "b".repeat(2001) }, "body"],
    ["a limit of 0", { redemptionLimit: 0 }, "redemptionLimit"],
    ["a fractional limit", { redemptionLimit: 1.5 }, "redemptionLimit"],
    ["a publishAt that is not in the future", { publishAt: NOW }, "publishAt"],
    ["an end at the start", { startsAt: NOW + DAY_MS, endsAt: NOW + DAY_MS }, "endsAt"],
    ["an end in the past", { endsAt: NOW - 1 }, "endsAt"],
    ["a publishAt at the end", { publishAt: NOW + DAY_MS, endsAt: NOW + DAY_MS }, "publishAt"],
    ["a photo that is not a JPEG", { photoBase64: "aGVsbG8=" }, "photoBase64"],
  ])("rejects %s", async (_, changes, fieldName) => {
    const { owner } = await createEmptyBusinessFixture();

    const resultPromise = owner.createContent({ ...DEAL, ...changes });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName } });
  });

  test("rejects a business without an active subscription", async () => {
    const { owner } = await createEmptyBusinessFixture({ subscriptionStatus: "past_due" });

    await expect(owner.createContent(POST)).rejects.toMatchObject({
      details: { reason: "subscription_inactive" },
    });
  });
});

describe("drafts", () => {
  test("saves a draft without an active subscription", async () => {
    const { owner, getSummary } = await createEmptyBusinessFixture({ subscriptionStatus: "none" });

    await owner.createContentDraft(POST);

    expect((await getSummary()).contentCounts).toEqual({ draft: 1 });
  });

  test("publishes a draft together with its edits", async () => {
    const { owner, getRecord } = await createEmptyBusinessFixture();
    const { contentId } = await owner.createContentDraft(POST);

    await owner.publishContent({ contentId, title: "Two vans" });

    expect(await getRecord("content", contentId)).toMatchObject({
      status: "live",
      title: "Two vans",
      body: POST.body,
    });
  });

  test("does not publish a scheduled item that was saved as a draft", async () => {
    const fixture = await createContentFixture({ ...POST, publishAt: NOW + DAY_MS });
    await fixture.owner.updateContentDraft({ contentId: fixture.contentId });
    clock.advance({ days: 2 });

    await backend.runScheduledJobs();

    expect(await fixture.getContent()).toMatchObject({ status: "draft" });
  });

  test("rejects saving a live item as a draft", async () => {
    const { owner, contentId } = await createContentFixture(POST);

    await expect(owner.updateContentDraft({ contentId })).rejects.toMatchObject({
      details: { reason: "content_already_published" },
    });
  });
});

describe("updateContent", () => {
  test("changes nothing but the title in a title edit", async () => {
    const { owner, contentId, getContent } = await createContentFixture({
      ...DEAL,
      photoBase64: SAMPLE_JPEG_BASE64,
      publishAt: NOW + DAY_MS + 123,
      startsAt: NOW + 2 * DAY_MS + 456,
      endsAt: NOW + 90 * DAY_MS - 1,
    });
    const original = await getContent();

    await owner.updateContent({ contentId, title: "$30 off" });

    expect(await getContent()).toEqual({ ...original, title: "$30 off" });
  });

  test("clears a field that is null", async () => {
    const { owner, contentId, getContent } = await createContentFixture(DEAL);

    await owner.updateContent({ contentId, redemptionLimit: null, dealTerms: null });

    expect(await getContent()).toMatchObject({ redemptionLimit: null, dealTerms: null });
  });

  test("rejects a start after the stored end", async () => {
    const { owner, contentId } = await createContentFixture({ ...DEAL, endsAt: NOW + DAY_MS });

    const resultPromise = owner.updateContent({ contentId, startsAt: NOW + 2 * DAY_MS });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "endsAt" } });
  });

  test("rejects another type for a live item", async () => {
    const { owner, contentId } = await createContentFixture(DEAL);

    const resultPromise = owner.updateContent({ contentId, type: "post" });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName: "type" } });
  });

  test("rejects a limit below the redeemed count", async () => {
    const { owner, businessId, contentId } = await createContentFixture(DEAL);
    const contentPath = `businesses/${businessId}/content/${contentId}`;
    await backend.services.firestore.doc(contentPath).update({ redeemedCount: 3 });

    const resultPromise = owner.updateContent({ contentId, redemptionLimit: 2 });

    await expect(resultPromise).rejects.toMatchObject({
      details: { fieldName: "redemptionLimit" },
    });
  });

  test.each([
    ["keeps an ended item ended after a title edit", { title: "Over" }, "ended"],
    ["makes an ended item live after a later end", { endsAt: NOW + 9 * DAY_MS }, "live"],
  ])("%s", async (_, changes, expectedStatus) => {
    const fixture = await createContentFixture({ ...DEAL, endsAt: NOW + DAY_MS });
    clock.advance({ days: 2 });
    await backend.runScheduledJobs();

    await fixture.owner.updateContent({ contentId: fixture.contentId, ...changes });

    expect(await fixture.getContent()).toMatchObject({ status: expectedStatus });
  });
});

describe("photos", () => {
  const POST_WITH_PHOTO = { ...POST, photoBase64: SAMPLE_JPEG_BASE64 };

  test("serves the photo at photoUrl", async () => {
    const { getContent } = await createContentFixture(POST_WITH_PHOTO);

    const response = await fetch((await getContent()).photoUrl);

    expect(response.headers.get("content-type")).toBe("image/jpeg");
  });

  test("deletes a replaced photo", async () => {
    const { owner, contentId, getContent, listRecords } =
      await createContentFixture(POST_WITH_PHOTO);

    await owner.updateContent({ contentId, photoBase64: SAMPLE_JPEG_BASE64 });

    const imageIds = (await listRecords("images")).map(({ id }) => id);
    expect(imageIds).toEqual([(await getContent()).photoImageId]);
  });

  test("keeps the photo when its replacement is invalid", async () => {
    const { owner, contentId, listRecords } = await createContentFixture(POST_WITH_PHOTO);

    await expect(owner.updateContent({ contentId, photoBase64: "aGVsbG8=" })).rejects.toThrow();

    expect(await listRecords("images")).toHaveLength(1);
  });

  test.each([
    [
      "a removed photo",
      (owner, contentId) => owner.updateContent({ contentId, photoBase64: null }),
    ],
    ["the photo of a deleted item", (owner, contentId) => owner.deleteContent({ contentId })],
  ])("deletes %s", async (_, removePhoto) => {
    const { owner, contentId, listRecords } = await createContentFixture(POST_WITH_PHOTO);

    await removePhoto(owner, contentId);

    expect(await listRecords("images")).toEqual([]);
  });
});
