import { readFileSync } from "node:fs";
import { openOwnBusiness, PHONE_ONLY, pressButton } from "../sceneHelpers.js";

const SAMPLE_FILE_URL = new URL("../../../dev/seed/customer-list.csv", import.meta.url);

async function pickFile({ page, navigate }, text) {
  await navigate("ImportCustomers");
  const file = { name: "customer-list.csv", base64: Buffer.from(text).toString("base64") };
  await page.evaluate(
    (pickedFile) => globalThis.previewServices.documents.setFile(pickedFile),
    file,
  );
  await pressButton(page, "Choose a file");
  await page.getByText("Columns", { exact: true }).waitFor();
}

async function previewInOwnBusiness(context) {
  await openOwnBusiness(context);
  await pickFile(context, readFileSync(SAMPLE_FILE_URL));
}

export default [
  { name: "import", show: ({ navigate }) => navigate("ImportCustomers") },
  { name: "import-preview", show: (context) => pickFile(context, readFileSync(SAMPLE_FILE_URL)) },
  {
    name: "import-unknown-columns",
    variants: PHONE_ONLY,
    show: (context) => pickFile(context, "Kunde;Handy;Ort\nAna Ruiz;503 555 0101;Portland"),
  },
  {
    name: "import-progress",
    login: null,
    variants: PHONE_ONLY,
    isLoadingState: true,
    async show(context) {
      await previewInOwnBusiness(context);
      // An unanswered request keeps the import pending.
      await context.page.route(/executeOperation/, () => {});
      await pressButton(context.page, /^Import \d+ customers/);
    },
  },
  {
    name: "import-result",
    login: null,
    variants: PHONE_ONLY,
    async show(context) {
      await previewInOwnBusiness(context);
      await pressButton(context.page, /^Import \d+ customers/);
      await context.page.getByText(/customers added$/).waitFor();
    },
  },
  { name: "export", show: ({ navigate }) => navigate("ExportData") },
];
