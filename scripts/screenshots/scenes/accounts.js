import { randomInt } from "node:crypto";
import { createPermissions } from "sentby-functions/contracts/access.js";
import { FUNCTIONS_BASE_URL } from "../../../dev/backend/addresses.js";
import { BUSINESS_INPUT } from "../../../test/support/fixtures.js";
import { PHONE_ONLY, pressButton } from "../sceneHelpers.js";

// Limits on codes and invitations follow a contact, so each run uses new ones.
const createEmail = () => `rosa.vidal${randomInt(100_000)}@example.com`;

async function signInNewUser({ backend, signIn }, displayName) {
  const client = await backend.signIn({ contact: createEmail(), displayName });
  await signIn(client.contact);
  return client;
}

async function openCodeEntry({ page }) {
  await page.getByLabel("Email or mobile number").fill(createEmail());
  await pressButton(page, "Send code");
  await page.getByLabel("Six-digit code").waitFor();
}

async function submitWrongCode({ page, waitForIdle }) {
  const responsePromise = page.waitForResponse(/verifyCode/);
  await page.getByLabel("Six-digit code").fill("000000");
  await responsePromise;
  await waitForIdle();
}

async function openTownPicker({ page, navigate }) {
  await navigate("CreateBusiness");
  await pressButton(page, "Service area");
}

async function createOwnBusiness(backend, subscriptionStatus) {
  const user = await backend.signIn({ contact: createEmail(), displayName: "Rosa Vidal" });
  const profile = { ...BUSINESS_INPUT, name: "Vidal Roofing", category: "roofer" };
  const { businessId } = await user.createBusiness(profile);
  await backend.setSubscriptionStatus(businessId, subscriptionStatus);
  return user.withBusiness(businessId);
}

function createSubscriptionScene(status) {
  return {
    name: `subscription-${status.replace("_", "-")}`,
    login: null,
    variants: status === "none" ? undefined : PHONE_ONLY,
    async show({ backend, signIn, openAccount, navigate }) {
      await signIn((await createOwnBusiness(backend, status)).contact);
      await openAccount("Vidal Roofing");
      await navigate("Subscription");
    },
  };
}

export default [
  { name: "sign-in", login: null, isPublished: true, show() {} },
  {
    name: "sign-in-offline",
    login: null,
    variants: PHONE_ONLY,
    show: ({ setOffline }) => setOffline(true),
  },
  {
    name: "verify-code",
    login: null,
    async show(context) {
      await openCodeEntry(context);
      await context.page.getByLabel("Six-digit code").fill("482");
    },
  },
  {
    name: "verify-code-invalid",
    login: null,
    variants: PHONE_ONLY,
    async show(context) {
      await openCodeEntry(context);
      await submitWrongCode(context);
    },
  },
  {
    name: "verify-code-rate-limited",
    login: null,
    variants: PHONE_ONLY,
    async show(context) {
      await openCodeEntry(context);
      while (!(await context.page.getByText("Too many tries").isVisible())) {
        await submitWrongCode(context);
      }
    },
  },
  {
    name: "enter-name",
    login: null,
    variants: PHONE_ONLY,
    show: (context) => signInNewUser(context),
  },
  { name: "account-picker", isAccountPicker: true, show() {} },
  {
    name: "account-picker-new-user",
    login: null,
    variants: PHONE_ONLY,
    show: (context) => signInNewUser(context, "Rosa Vidal"),
  },
  {
    name: "account-picker-invitation",
    login: null,
    async show({ backend, signIn }) {
      const owner = await createOwnBusiness(backend, "active");
      const { contact } = await backend.signIn({
        contact: createEmail(),
        displayName: "Eli Novak",
      });
      await owner.inviteMember({ contact, permissions: createPermissions(["requestReviews"]) });
      await signIn(contact);
    },
  },
  {
    name: "account-switcher",
    business: "Harbor Appliance Repair",
    show: ({ page }) => pressButton(page, "Switch account, Harbor Appliance Repair"),
  },
  {
    name: "create-business-errors",
    login: "newOwner",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("CreateBusiness");
      await pressButton(page, "Create business");
    },
  },
  {
    name: "create-business",
    login: "newOwner",
    async show(context) {
      const { page } = context;
      await openTownPicker(context);
      await pressButton(page, "Use my location");
      await pressButton(page, "Category");
      await page.getByRole("radio", { name: "Roofer" }).click();
      await page.getByLabel("Business name").fill("Vidal Roofing");
      await page.getByLabel("Business phone").fill("(503) 555-0123");
    },
  },
  { name: "town-picker", login: "newOwner", variants: PHONE_ONLY, show: openTownPicker },
  {
    name: "town-picker-denied",
    login: "newOwner",
    variants: PHONE_ONLY,
    async show(context) {
      await context.page.evaluate(() =>
        globalThis.previewServices.location.setPermission("denied"),
      );
      await openTownPicker(context);
      await pressButton(context.page, "Use my location");
    },
  },
  {
    name: "town-picker-results",
    login: "newOwner",
    async show(context) {
      await openTownPicker(context);
      await context.page.getByLabel("Town or city").fill("Portl");
    },
  },
  ...["none", "trialing", "active", "past_due", "canceled"].map(createSubscriptionScene),
  {
    name: "subscription-unreachable",
    login: "newOwner",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await page.evaluate(() =>
        globalThis.previewServices.billingControls.setFailure("billing_unreachable"),
      );
      await navigate("Subscription");
      await pressButton(page, "Manage plan");
    },
  },
  {
    name: "fake-billing-page",
    isWebPage: true,
    variants: PHONE_ONLY,
    show: ({ page, businessId }) =>
      page.goto(`${FUNCTIONS_BASE_URL}/serveFakeBilling?businessId=${businessId}`),
  },
  { name: "settings", login: "newOwner", show: ({ navigate }) => navigate("Settings") },
  {
    name: "settings-name",
    login: "newOwner",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("Settings");
      await page.getByText("Change your name").click();
    },
  },
  {
    name: "add-contact",
    login: "newOwner",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("AddContact"),
  },
  {
    name: "add-contact-code",
    login: "newOwner",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("AddContact");
      await page.getByLabel("Mobile number").fill(`971 555 ${randomInt(1000, 10_000)}`);
      await pressButton(page, "Send code");
      await page.getByLabel("Six-digit code").waitFor();
    },
  },
];
