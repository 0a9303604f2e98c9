import { readFileSync } from "node:fs";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { backend } from "../support/app/backend";
import { pressButton, pressControl } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";

async function renderImportWithFile(file) {
  const fixture = await backend.createEmptyBusinessFixture();
  const { services } = await renderApp({ client: fixture.owner, route: "ImportCustomers" });
  services.documents.setFile({ name: "customers.csv", ...file });
  await userEvent.press(screen.getByRole("button", { name: "Choose a file" }));
  return fixture;
}

const HOUSECALL_FILE = {
  base64: readFileSync("test/fixtures/customer-import/housecall.csv", "base64"),
};

test("previews a picked file with its rejected rows before saving anything", async () => {
  const { listRecords } = await renderImportWithFile(HOUSECALL_FILE);

  expect(await screen.findByText("Row 4")).toBeOnTheScreen();
  expect(await listRecords("customers")).toEqual([]);
});

test("imports a picked file", async () => {
  const { listRecords } = await renderImportWithFile(HOUSECALL_FILE);

  await pressButton("Import 2 customers");

  expect(await screen.findByText("2 customers added")).toBeOnTheScreen();
  expect(await listRecords("customers")).toHaveLength(2);
});

test("previews a file once its unrecognized name column is assigned", async () => {
  await renderImportWithFile({ base64: btoa("Kunde,Email\nAna Ruiz,ana@example.com") });
  await pressButton(/Kunde/);

  await pressControl("radio", /Full name/);

  expect(await screen.findByRole("button", { name: "Import 1 customer" })).toBeOnTheScreen();
});

test("refuses a file over 5 MB without uploading it", async () => {
  await renderImportWithFile({ base64: "", byteCount: 6_000_000 });

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test("hands an export to the share sheet", async () => {
  const { owner } = await backend.createBusinessFixture();
  const { services } = await renderApp({ client: owner, route: "ExportData" });

  await userEvent.press(screen.getByRole("button", { name: "Export customers" }));

  await waitFor(() => expect(services.sharing.calls).toHaveLength(1));
  expect(services.sharing.calls[0]).toMatchObject({
    mimeType: "text/csv",
    text: expect.stringContaining("Alex Moreno,(503) 555-0142"),
  });
});
