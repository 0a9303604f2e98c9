import { openOwnBusiness, PHONE_ONLY, pressButton } from "../sceneHelpers.js";

const LONG_NAME = "Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Santos";

async function findCustomerId({ backend, businessId }, name) {
  const customers = backend.services.firestore.collection(`businesses/${businessId}/customers`);
  const { docs } = await customers.where("name", "==", name).get();
  return docs[0].id;
}

async function openForCustomer(context, routeName, name) {
  await context.navigate(routeName, { customerId: await findCustomerId(context, name) });
}

async function searchCustomers(context, text) {
  await context.page.getByRole("searchbox").filter({ visible: true }).fill(text);
  await context.page.waitForTimeout(400);
  await context.waitForIdle();
}

const phoneScenes = [
  {
    name: "referrals-all-time",
    async show({ page, navigate }) {
      await navigate("Referrals");
      await page.getByRole("tab", { name: "All time" }).click();
    },
  },
  {
    name: "referrals-answers",
    async show({ page, navigate }) {
      await navigate("Referrals");
      await page.getByRole("button", { name: /^Tom Becker, sent by/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: "referrals-empty", login: "newOwner", show: ({ navigate }) => navigate("Referrals") },
  { name: "referrals-ranking", show: ({ navigate }) => navigate("Referrers") },
  {
    name: "referrals-typed-answer",
    async show({ page, navigate }) {
      await navigate("Referrals");
      await pressButton(page, /^Hardware store/);
    },
  },
  {
    name: "referrals-thank-you",
    async show({ page, navigate }) {
      await navigate("Referrals");
      await pressButton(page, "Thank Maria");
    },
  },
  {
    name: "referrals-match",
    async show(context) {
      await openForCustomer(context, "MatchAnswer", "Joe Lindqvist");
      await pressButton(context.page, /Ben Carter/);
    },
  },
  { name: "referrals-record-customer", show: ({ navigate }) => navigate("RecordAnswer") },
  {
    name: "referrals-record",
    async show(context) {
      await openForCustomer(context, "RecordAnswer", "Omar Haddad");
      await searchCustomers(context, "Farmers market");
    },
  },
  {
    name: "referrals-undo",
    async show(context) {
      await openForCustomer(context, "Customer", "Dana Reyes");
      await pressButton(context.page, "Correct who sent Dana");
    },
  },
  {
    name: "referrals-long-names",
    login: null,
    variants: ["small"],
    async show(context) {
      const { owner } = await openOwnBusiness(context, { isEmpty: true });
      await owner.createCustomer({ name: LONG_NAME });
      for (const referrerText of [LONG_NAME, "The tall man from the farmers market on Saturday"]) {
        const { customerId } = await owner.createCustomer({ name: "Dana Reyes" });
        await owner.addReferralAnswer({ customerId, referrerText });
      }
      await context.navigate("Referrals");
    },
  },
  {
    name: "customer-long-name",
    login: null,
    variants: ["small"],
    async show(context) {
      const { owner } = await openOwnBusiness(context, { isEmpty: true });
      await context.navigate("Customer", await owner.createCustomer({ name: LONG_NAME }));
    },
  },
  {
    name: "customer-offline",
    login: null,
    async show(context) {
      await openOwnBusiness(context);
      await context.navigate("Customers");
      await context.waitForIdle();
      await context.setOffline(true);
      await pressButton(context.page, /Alex Moreno/);
    },
  },
  { name: "customers-empty", login: "newOwner", show: ({ navigate }) => navigate("Customers") },
  {
    name: "customers-actions",
    async show({ page, navigate }) {
      await navigate("Customers");
      await pressButton(page, "More actions");
    },
  },
  {
    name: "customers-search-offline",
    async show(context) {
      await context.navigate("Customers");
      await context.waitForIdle();
      await context.setOffline(true);
      await searchCustomers(context, "be");
    },
  },
  { name: "customer-form", show: ({ navigate }) => navigate("CustomerForm") },
  {
    name: "customer-form-on-file",
    async show({ page, navigate }) {
      await navigate("CustomerForm", {
        initialValues: { name: "Chidi Okafor", phone: "503.555.0118" },
      });
      await pressButton(page, "Add customer");
      await page.getByRole("heading", { name: "Already on file" }).waitFor();
    },
  },
  {
    name: "customer-form-error",
    async show(context) {
      await openForCustomer(context, "CustomerForm", "Maria Okafor");
      await context.page.getByLabel("Mobile number").fill("555-01");
      await pressButton(context.page, "Save changes");
      await context.page.getByText("Enter the full phone number").waitFor();
    },
  },
  { name: "customer-new", show: (context) => openForCustomer(context, "Customer", "Omar Haddad") },
  {
    name: "customer-history",
    async show(context) {
      await openForCustomer(context, "Customer", "Maria Okafor");
      await context.page.getByText(/^Texted by/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "customer-actions",
    login: "fieldPro",
    async show(context) {
      await openForCustomer(context, "Customer", "Maria Okafor");
      await pressButton(context.page, "More actions for Maria Okafor");
    },
  },
  {
    name: "customer-merge",
    login: null,
    async show(context) {
      const { owner } = await openOwnBusiness(context, { isEmpty: true });
      const params = await owner.createCustomer({ name: "Ben Carter", phone: "503-555-0131" });
      await owner.createCustomer({ name: "Benjamin Carter", email: "ben@example.com" });
      await context.navigate("MergeCustomer", params);
      await pressButton(context.page, /Benjamin Carter/);
    },
  },
  {
    name: "customer-erased",
    login: null,
    async show(context) {
      const { owner } = await openOwnBusiness(context, { isEmpty: true });
      const params = await owner.createCustomer({ name: "Ben Carter" });
      await owner.eraseCustomer(params);
      await context.navigate("Customer", params);
    },
  },
];

export default [
  { name: "referrals", isPublished: true, show: ({ navigate }) => navigate("Referrals") },
  {
    name: "customers",
    async show({ page, navigate, variantName }) {
      await navigate("Customers");
      if (variantName === "tablet") await pressButton(page, /Ben Carter/);
    },
  },
  {
    name: "customer",
    isPublished: true,
    show: (context) => openForCustomer(context, "Customer", "Maria Okafor"),
  },
  ...phoneScenes.map((scene) => ({ variants: PHONE_ONLY, ...scene })),
];
