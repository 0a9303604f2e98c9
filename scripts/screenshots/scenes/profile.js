import { PHONE_ONLY, pressButton } from "../sceneHelpers.js";

async function scrollTo(page, text) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

/** Returns a scene that opens `routeName` and then runs `act`, if given. */
function createScene(name, routeName, { act, ...options } = {}) {
  return {
    name,
    ...options,
    async show(context) {
      await context.navigate(routeName);
      await context.waitForIdle();
      await act?.(context);
    },
  };
}

export default [
  createScene("profile", "BusinessProfile"),
  createScene("profile-hours", "BusinessProfile", {
    variants: PHONE_ONLY,
    act: ({ page }) => scrollTo(page, "Hours"),
  }),
  createScene("profile-new-business", "BusinessProfile", {
    login: "newOwner",
    variants: ["phone-light", "tablet"],
  }),
  createScene("profile-read-only", "BusinessProfile", { login: "fieldPro", variants: PHONE_ONLY }),
  createScene("profile-offline", "BusinessProfile", {
    variants: PHONE_ONLY,
    async act({ page, setOffline }) {
      await setOffline(true);
      await scrollTo(page, "Hours");
    },
  }),
  createScene("profile-google-link-refused", "BusinessProfile", {
    variants: PHONE_ONLY,
    async act({ page }) {
      await pressButton(page, /^Google review link/);
      await page.getByLabel("Your link").fill("harborplumbing.example/reviews");
      await pressButton(page, "Save");
      await page.getByText("Paste the review link").waitFor();
    },
  }),
  createScene("profile-edit", "EditProfile"),
  createScene("profile-edit-details", "EditProfile", {
    variants: PHONE_ONLY,
    act: ({ page }) => scrollTo(page, "Logo"),
  }),
  createScene("profile-time-zone", "EditProfile", {
    variants: PHONE_ONLY,
    act: ({ page }) => pressButton(page, /^Time zone/),
  }),
  createScene("opening-hours", "OpeningHours"),
  createScene("opening-hours-overlap", "OpeningHours", {
    business: "Harbor Appliance Repair",
    variants: ["phone-light", "small"],
    async act({ page }) {
      await pressButton(page, /^Opens again/);
      await page.getByLabel("Picker time").fill("11:00");
      await pressButton(page, "Confirm time");
      await page.getByText("Monday’s hours overlap").waitFor();
    },
  }),
  createScene("opening-hours-copy", "OpeningHours", {
    variants: PHONE_ONLY,
    act: ({ page }) => pressButton(page, "Copy"),
  }),
  createScene("insights", "Insights", { isPublished: true }),
  createScene("insights-requests", "Insights", {
    act: ({ page }) => scrollTo(page, "Review requests"),
    variants: ["phone-light", "phone-dark", "small"],
  }),
  createScene("insights-offline", "Insights", {
    variants: PHONE_ONLY,
    async act({ page, setOffline }) {
      await setOffline(true);
      await page.getByRole("tab", { name: "6 months" }).click();
    },
  }),
  createScene("insights-empty", "Insights", { login: "newOwner", variants: PHONE_ONLY }),
  {
    name: "web-business-hours",
    business: "Harbor Appliance Repair",
    isWebPage: true,
    show: ({ page, pagesBaseUrl, businessId }) => page.goto(`${pagesBaseUrl}/b/${businessId}`),
  },
];
