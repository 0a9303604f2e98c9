import { mapWeekdays } from "sentby-functions/contracts/openingHours.js";
import sharp from "sharp";
import { fetchHtml } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

const MORNING = { opensAt: "08:00", closesAt: "12:00" };
const AFTERNOON = { opensAt: "13:00", closesAt: "18:00" };
const CLOSED_WEEK = mapWeekdays(() => []);

async function createLogoBase64() {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "blue" } });
  return (await image.jpeg().toBuffer()).toString("base64");
}

describe("updateBusinessProfile", () => {
  test("stores fields as typed in their normal form", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();

    await owner.updateBusinessProfile({
      name: "  Cedar   Heating ",
      phone: "(503) 555 0111",
      website: " CedarHeating.example ",
      googleReviewUrl: "g.page/r/CAbc/review",
    });

    expect(await getBusiness()).toMatchObject({
      name: "Cedar Heating",
      phone: "+15035550111",
      website: "https://cedarheating.example/",
      googleReviewUrl: "https://g.page/r/CAbc/review",
    });
  });

  test("keeps every omitted field", async () => {
    const logoBase64 = await createLogoBase64();
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture({ logoBase64 });
    await owner.updateBusinessProfile({ description: "Since 2009.", website: "cedar.example" });
    const business = await getBusiness();

    await owner.updateBusinessProfile({ timeZone: "America/Denver" });

    expect(await getBusiness()).toEqual({ ...business, timeZone: "America/Denver" });
  });

  test("clears an optional field that is blank", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture({
      address: "1 Elm St",
    });

    await owner.updateBusinessProfile({ address: " " });

    expect((await getBusiness()).address).toBeNull();
  });

  test("reads a new phone number in the new country", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();

    await owner.updateBusinessProfile({ countryCode: "GB", phone: "020 7946 0018" });

    expect((await getBusiness()).phone).toBe("+442079460018");
  });

  test("ignores fields that only the server writes", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture({
      subscriptionStatus: "canceled",
    });

    await owner.updateBusinessProfile({
      subscriptionStatus: "active",
      logoUrl: "https://x.example",
    });

    expect(await getBusiness()).toMatchObject({ subscriptionStatus: "canceled", logoUrl: null });
  });

  test.each([
    ["name", " "],
    ["name", null],
    ["phone", "555"],
    ["timeZone", "Pacific Time"],
    ["description", "a".repeat(501)],
    ["website", "javascript:alert(1)"],
    ["website", `example.com/${"好".repeat(300)}`], // 2,700 characters when percent-encoded.
    ["googleReviewUrl", "https://reviews.example/cedar"],
  ])("refuses an invalid %s and changes nothing", async (fieldName, value) => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    const business = await getBusiness();

    const updatePromise = owner.updateBusinessProfile({ address: "1 Elm St", [fieldName]: value });

    await expect(updatePromise).rejects.toMatchObject({ details: { fieldName } });
    expect(await getBusiness()).toEqual(business);
  });

  test("shows a new name in a pending invitation", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const invitee = await backend.createUser();
    await owner.inviteMember({ contact: invitee.contact, permissions: {} });

    await owner.updateBusinessProfile({ name: "Cedar Heating" });

    expect((await invitee.listAccounts()).invitations).toMatchObject([{ name: "Cedar Heating" }]);
  });
});

describe("the logo", () => {
  async function createLogoFixture() {
    return backend.createEmptyBusinessFixture({ logoBase64: await createLogoBase64() });
  }

  test("completes its setup step", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();

    await owner.updateBusinessProfile({ logoBase64: await createLogoBase64() });

    expect((await getBusiness()).setupSteps.logo).toBe(true);
  });

  test("replaces the previous image", async () => {
    const { owner, getBusiness, listRecords } = await createLogoFixture();
    const previousBusiness = await getBusiness();

    await owner.updateBusinessProfile({ logoBase64: await createLogoBase64() });

    const { logoImageId } = await getBusiness();
    expect(logoImageId).not.toBe(previousBusiness.logoImageId);
    expect(await listRecords("images")).toMatchObject([{ id: logoImageId }]);
  });

  test("is deleted by null", async () => {
    const { owner, getBusiness, listRecords } = await createLogoFixture();

    await owner.updateBusinessProfile({ logoBase64: null });

    expect(await getBusiness()).toMatchObject({ logoUrl: null, logoImageId: null });
    expect(await listRecords("images")).toEqual([]);
  });

  test("stays when its replacement is not a JPEG", async () => {
    const { owner, listRecords } = await createLogoFixture();

    const updatePromise = owner.updateBusinessProfile({ logoBase64: "bm90IGFuIGltYWdl" });

    await expect(updatePromise).rejects.toMatchObject({ details: { fieldName: "logoBase64" } });
    expect(await listRecords("images")).toHaveLength(1);
  });
});

describe("setOpeningHours", () => {
  test("stores a day's shifts in order", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();

    await owner.setOpeningHours({ openingHours: { ...CLOSED_WEEK, monday: [AFTERNOON, MORNING] } });

    expect((await getBusiness()).openingHours).toEqual({
      ...CLOSED_WEEK,
      monday: [MORNING, AFTERNOON],
    });
  });

  test("removes the hours with null", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    await owner.setOpeningHours({ openingHours: CLOSED_WEEK });

    await owner.setOpeningHours({ openingHours: null });

    expect((await getBusiness()).openingHours).toBeNull();
  });

  test.each([
    ["overlapping shifts", [MORNING, MORNING], "Monday’s hours overlap"],
    ["a time that does not exist", [{ opensAt: "25:00", closesAt: "09:00" }], "Choose a time."],
    ["four shifts", [MORNING, AFTERNOON, MORNING, AFTERNOON], "up to 3 sets of hours"],
  ])("refuses %s", async (_, monday, expectedMessage) => {
    const { owner } = await backend.createEmptyBusinessFixture();

    const savePromise = owner.setOpeningHours({ openingHours: { ...CLOSED_WEEK, monday } });

    await expect(savePromise).rejects.toThrow(expectedMessage);
  });
});

describe("the public page", () => {
  async function createPageFixture() {
    const { owner, businessId } = await backend.createEmptyBusinessFixture();
    return { owner, fetchPage: () => fetchHtml(backend.getPageUrl(`/b/${businessId}`)) };
  }

  test("shows the status in the business's time zone, and the week", async () => {
    const { owner, fetchPage } = await createPageFixture();
    await owner.setOpeningHours({ openingHours: { ...CLOSED_WEEK, monday: [MORNING, AFTERNOON] } });
    backend.clock.setNow(new Date("2027-01-12T01:00Z"));

    const html = await fetchPage();

    expect(html).toContain("Open until 6 PM");
    expect(html).toMatch(/aria-current="date">\s*<dt>Monday.*?8 AM – 12 PM.*?1 PM – 6 PM/s);
  });

  test("shows the description as text and links to the website", async () => {
    const { owner, fetchPage } = await createPageFixture();
    await owner.updateBusinessProfile({
      description: "<b>Since 2009</b>",
      website: "cedar.example",
    });

    const html = await fetchPage();

    expect(html).toContain("&lt;b&gt;Since 2009&lt;/b&gt;");
    expect(html).toContain('href="https://cedar.example/"');
  });

  test("has no About or Hours section until they are filled in", async () => {
    const { fetchPage } = await createPageFixture();

    expect(await fetchPage()).not.toMatch(/<h2>(About|Hours)/);
  });
});
