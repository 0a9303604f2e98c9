import { range } from "es-toolkit";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "sentby-functions/contracts/content.js";
import { MAX_GROUPS_PER_BUSINESS } from "sentby-functions/contracts/groups.js";
import { MAX_NAME_LENGTH } from "sentby-functions/contracts/limits.js";
import { mapWeekdays } from "sentby-functions/contracts/openingHours.js";
import { MAX_DESCRIPTION_LENGTH } from "sentby-functions/contracts/operations/businesses.js";
import { MAX_REPLY_LENGTH, MAX_REVIEW_TEXT_LENGTH } from "sentby-functions/contracts/reviews.js";
import { SAMPLE_JPEG_BASE64 } from "../../../dev/fakes/app/sampleImages.js";
import { fetchHtml } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { joinGroup } from "../../support/team.js";

const backend = setUpBackend();

const BUDGET_BYTES = 30_000;
const SETUP_TIMEOUT_MS = 120_000;
const UPDATE_TYPES = ["post", "tip", "event"];

function padText(prefix, maxLength, character) {
  return character ? prefix.padEnd(maxLength, character) : prefix;
}

/**
 * Fills every section of a public page. With `nameCharacter`, each name, title and address has its
 * maximum length, and with `textCharacter`, each longer text does.
 */
async function createFullPage({ nameCharacter, textCharacter }) {
  const createName = (prefix, maxLength = MAX_NAME_LENGTH) =>
    padText(prefix, maxLength, nameCharacter);
  const createText = (prefix, maxLength) =>
    padText(
      `${prefix}: on time, tidy and fairly priced. `.repeat(3),
      maxLength,
      textCharacter,
    ).trim();
  const townName = createName("Portland, OR", 120);
  const { owner, businessId, addGroup, addMember, addReview } =
    await backend.createEmptyBusinessFixture({
      name: createName("Cedar Plumbing"),
      townName,
      address: createName("1420 SE Water Ave, Portland, OR 97214", 200),
      logoBase64: SAMPLE_JPEG_BASE64,
    });
  await owner.updateBusinessProfile({
    description: createText("About", MAX_DESCRIPTION_LENGTH),
    website: padText("https://cedar.example/", 2000, nameCharacter && "w"),
  });
  await owner.setOpeningHours({
    openingHours: mapWeekdays(() => [{ opensAt: "08:00", closesAt: "18:00" }]),
  });
  for (const index of range(12))
    await addMember({ displayName: createName(`Luis Torres ${index}`) });
  for (const index of range(MAX_GROUPS_PER_BUSINESS)) {
    const groupId = await addGroup({ name: createName(`Trades Guild ${index}`), townName });
    await joinGroup(backend, owner, groupId);
  }

  const texts = [];
  for (const index of range(7)) {
    const [title, dealTitle] = [`Update ${index}.`, `Deal ${index}.`].map((prefix) =>
      createName(prefix, MAX_TITLE_LENGTH),
    );
    const body = createText(`Post ${index}`, MAX_BODY_LENGTH);
    const type = UPDATE_TYPES[index % UPDATE_TYPES.length];
    await owner.createContent({ type, title, body, photoBase64: SAMPLE_JPEG_BASE64 });
    await owner.createContent({ type: "deal", title: dealTitle, redemptionLimit: 50 });
    texts.push(body, `<h3>${dealTitle}</h3>`);
  }
  for (const index of range(11)) {
    const text = createText(`Review ${index}`, MAX_REVIEW_TEXT_LENGTH);
    const replyText = createText(`Reply ${index}`, MAX_REPLY_LENGTH);
    const customerName = createName("Dana");
    const { id: reviewId } = await addReview({ customerName, text, stars: (index % 5) + 1 });
    await owner.approveReviewText({ reviewId });
    await owner.saveReviewReply({ reviewId, text: replyText });
    texts.push(text, replyText);
  }
  return { url: backend.getPageUrl(`/b/${businessId}`), texts };
}

/** Returns the HTML at `url` and of every page that its "next" links lead to. */
async function fetchLinkedPages(url) {
  const html = await fetchHtml(url);
  const nextUrls = [...html.matchAll(/rel="next" href="([^"]+)"/g)].map((match) => match[1]);
  return [html, ...(await Promise.all(nextUrls.map(fetchLinkedPages))).flat()];
}

describe.each([
  ["ordinary texts", {}],
  ["every field at its maximum length", { nameCharacter: "n", textCharacter: "t" }],
  ["every field at its maximum length in Chinese", { nameCharacter: "好", textCharacter: "好" }],
])("a full public page with %s", (_, characters) => {
  let texts;
  let pages;

  beforeAll(async () => {
    const fullPage = await createFullPage(characters);
    texts = fullPage.texts;
    pages = await fetchLinkedPages(fullPage.url);
  }, SETUP_TIMEOUT_MS);

  test("is within 30 KB uncompressed, as is each later page", () => {
    const byteCounts = pages.map((html) => Buffer.byteLength(html));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(BUDGET_BYTES);
  });

  test("shows each review, reply, post and deal whole on exactly one page", () => {
    const pageCounts = texts.map((text) => pages.filter((html) => html.includes(text)).length);

    expect(pageCounts).toEqual(texts.map(() => 1));
  });
});
