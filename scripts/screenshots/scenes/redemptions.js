import { createDealFixture } from "../../../test/support/deals.js";
import { createFixtures } from "../../../test/support/fixtures.js";
import { PHONE_ONLY, pressButton } from "../sceneHelpers.js";

async function openScanner({ page, navigate }, permission) {
  await page.evaluate(
    (status) => globalThis.previewServices.camera.setPermission(status),
    permission,
  );
  await navigate("Redemptions");
  await pressButton(page, "Scan");
}

async function typeCode({ page, navigate }, code) {
  await navigate("Redemptions");
  await page.getByLabel("Customer’s code").fill(code);
}

export default [
  {
    name: "redemptions",
    isPublished: true,
    async show({ page, navigate }) {
      await navigate("Redemptions");
      await pressButton(page, "Confirm deal for Ben Carter");
      await page.getByText("has been reached").waitFor();
      await page.getByLabel("Customer’s code").fill("K7M");
    },
  },
  {
    name: "redemptions-code-found",
    async show(context) {
      const { backend, businessId, page } = context;
      const redemptions = await backend.listDocuments(`businesses/${businessId}/redemptions`);
      const { code } = redemptions.find(({ customerName }) => customerName === "Priya Nair");
      await typeCode(context, code);
      await page.getByText("Terms").waitFor();
    },
  },
  {
    name: "redemptions-code-unknown",
    variants: PHONE_ONLY,
    async show(context) {
      await typeCode(context, "K7M0AA");
      await context.page.getByText("No customer has that code").waitFor();
    },
  },
  {
    name: "redemptions-decline",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("Redemptions");
      await pressButton(page, "Decline deal for Ben Carter");
    },
  },
  {
    name: "redemptions-offline",
    variants: PHONE_ONLY,
    async show({ page, navigate, setOffline }) {
      await navigate("Redemptions");
      await page.getByText("12 of 20 used").waitFor();
      await setOffline(true);
    },
  },
  { name: "redemptions-history", show: ({ navigate }) => navigate("RedemptionHistory") },
  {
    name: "scan-permission",
    variants: PHONE_ONLY,
    show: (context) => openScanner(context, "undetermined"),
  },
  { name: "scan-denied", variants: PHONE_ONLY, show: (context) => openScanner(context, "denied") },
  { name: "scan-camera", show: (context) => openScanner(context, "granted") },
  { name: "leads", show: ({ navigate }) => navigate("Leads") },
  {
    name: "leads-empty",
    login: "newOwner",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("Leads"),
  },
  {
    name: "redemptions-empty",
    login: "newOwner",
    variants: PHONE_ONLY,
    show: ({ navigate }) => navigate("Redemptions"),
  },
  {
    name: "redemptions-no-permission",
    login: null,
    variants: ["phone-light", "small"],
    async show({ backend, signIn, openAccount, navigate }) {
      const { addMember, addRedemption } = await createDealFixture(createFixtures(backend));
      await addRedemption("Alexandria Montgomery-Featherstonehaugh de la Cruz Villanueva");
      await signIn((await addMember()).contact);
      await openAccount("Cedar Plumbing");
      await navigate("Redemptions");
    },
  },
];
