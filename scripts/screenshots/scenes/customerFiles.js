import { readFileSync } from "node:fs";

const PHONE_ONLY = ["phone-light"];
const SAMPLE_FILE_URL = new URL("../../../dev/seed/customer-list.csv", import.meta.url);

async function pickFile({ page, navigate }, text) {
  await navigate("ImportCustomers");
  const file = { name: "customer-list.csv", base64: Buffer.from(text).toString("base64") };
  await page.evaluate(
    (pickedFile) => globalThis.previewServices.documents.setFile(pickedFile),
    file,
  );
  await page.getByRole("button", { name: "Choose a file" }).click();
  await page.getByText("Columns", { exact: true }).waitFor();
}

export default [
  { name: "import", show: ({ navigate }) => navigate("ImportCustomers") },
  { name: "import-preview", show: (context) => pickFile(context, readFileSync(SAMPLE_FILE_URL)) },
  {
    name: "import-unknown-columns",
    variants: PHONE_ONLY,
    show: (context) => pickFile(context, "Kunde;Handy;Ort\nAna Ruiz;503 555 0101;Portland"),
  },
  { name: "export", show: ({ navigate }) => navigate("ExportData") },
];
