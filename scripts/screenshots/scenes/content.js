import { randomInt } from "node:crypto";
import { publishDueContent } from "sentby-functions/content/jobs.js";
import { BUSINESS_INPUT } from "../../../test/support/fixtures.js";
import { openOwnBusiness, PHONE_ONLY, pressButton } from "../sceneHelpers.js";

const LONG_TITLE =
  "Half off whole-house repiping estimates for Laurelhurst and Sellwood homeowners";

async function openEditor({ page, navigate }, tab, title) {
  await navigate("Posts", { tab });
  await pressButton(page, `More actions for ${title}`);
  await page.getByRole("dialog").getByRole("button", { name: "Edit" }).click();
  await page.getByLabel("Title").waitFor();
}

async function fillDeal({ page, navigate }) {
  await navigate("Publish");
  await page.getByLabel("Title").fill("15% off faucet installs");
  await page.getByLabel("Details").fill("Bring your own faucet or choose one of ours.");
  await page.getByLabel("Limit").fill("30");
  await page.getByLabel("Terms").fill("Labor only. One per household.");
}

function createUser(backend) {
  const contact = `rosa.vidal${randomInt(100_000)}@example.com`;
  return backend.signIn({ contact, displayName: "Rosa Vidal" });
}

async function openPersonalAccount({ backend, signIn, openAccount }) {
  const user = await createUser(backend);
  await signIn(user.contact);
  await openAccount(null);
  return user;
}

async function refuseSettingChange(context) {
  const { page, backend, navigate } = context;
  const { userId } = await openPersonalAccount(context);
  // The rules refuse every write to settings that hold an unknown key.
  await backend.services.firestore
    .doc(`users/${userId}`)
    .update({ "notificationSettings.unknownKey": true });
  await navigate("NotificationSettings");
  await page.getByRole("switch", { name: "Tips" }).click();
  await page.getByRole("button", { name: "Retry" }).waitFor();
}

async function openHeldItem({ backend, signIn, openAccount, navigate }) {
  const user = await createUser(backend);
  const { businessId } = await user.createBusiness({ ...BUSINESS_INPUT, name: "Vidal Roofing" });
  await backend.setSubscriptionStatus(businessId, "active");
  const publishAt = Date.now() + 1000;
  await user.createContent({ businessId, type: "tip", title: "Clear your gutters", publishAt });
  await backend.setSubscriptionStatus(businessId, "past_due");
  backend.clock.setNow(publishAt);
  await publishDueContent(backend.services).finally(backend.clock.reset);
  await signIn(user.contact);
  await openAccount("Vidal Roofing");
  await navigate("Posts", { tab: "scheduled" });
}

function createPostsScene(name, tab, options) {
  return { name, show: ({ navigate }) => navigate("Posts", { tab }), ...options };
}

export default [
  createPostsScene("posts-scheduled", "scheduled", { isPublished: true }),
  createPostsScene("posts-live", "live"),
  createPostsScene("posts-ended", "ended", { variants: PHONE_ONLY }),
  createPostsScene("posts-empty", "scheduled", { login: "newOwner", variants: PHONE_ONLY }),
  { name: "posts-held", login: null, variants: PHONE_ONLY, show: openHeldItem },
  {
    name: "posts-offline",
    variants: PHONE_ONLY,
    async show({ navigate, waitForIdle, setOffline }) {
      await navigate("Posts", { tab: "scheduled" });
      await waitForIdle();
      await setOffline(true);
    },
  },
  {
    name: "posts-published",
    login: null,
    variants: ["phone-light", "small"],
    async show(context) {
      const { page, navigate } = context;
      await openOwnBusiness(context, { isEmpty: true });
      await navigate("Publish");
      await page.getByLabel("Title").fill(LONG_TITLE);
      await pressButton(page, /^Preview/);
      await pressButton(page, "Publish");
      await page.getByText(/^Published today/).waitFor();
    },
  },
  { name: "posts-drafts", variants: PHONE_ONLY, show: ({ navigate }) => navigate("Drafts") },
  {
    name: "posts-detail",
    variants: ["phone-light", "phone-dark"],
    async show({ page, navigate }) {
      await navigate("Posts", { tab: "live" });
      await page.getByText("A second van is on the road").click();
    },
  },
  {
    name: "posts-delete",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("Posts", { tab: "live" });
      await pressButton(page, "More actions for $25 off drain cleaning");
      await pressButton(page, "Delete");
    },
  },
  { name: "publish-new", show: ({ navigate }) => navigate("Publish") },
  {
    name: "publish-preview",
    async show(context) {
      await fillDeal(context);
      await pressButton(context.page, /^Preview/);
    },
  },
  {
    name: "publish-dates",
    async show(context) {
      await openEditor(context, "scheduled", "Water heater clinic");
      await context.page.getByRole("button", { name: /^Goes live,/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "publish-invalid",
    variants: PHONE_ONLY,
    async show(context) {
      const { page } = context;
      await fillDeal(context);
      await page.getByRole("switch", { name: "Schedule for later" }).click();
      await pressButton(page, "Preview and schedule");
      await page.getByText("Choose when it goes live.").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "publish-no-permission",
    login: "fieldPro",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("Publish"),
  },
  { name: "personal-home", business: null, show() {} },
  {
    name: "notification-settings",
    business: null,
    show: ({ navigate }) => navigate("NotificationSettings"),
  },
  { name: "personal-home-empty", login: null, variants: PHONE_ONLY, show: openPersonalAccount },
  {
    name: "notification-settings-failed",
    login: null,
    variants: PHONE_ONLY,
    show: refuseSettingChange,
  },
  {
    name: "notification-settings-offline",
    variants: PHONE_ONLY,
    async show({ navigate, waitForIdle, setOffline }) {
      await navigate("NotificationSettings");
      await waitForIdle();
      await setOffline(true);
    },
  },
];
