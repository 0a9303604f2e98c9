import Papa from "papaparse";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { createEmptyBusinessFixture } = backend;

async function exportText(owner, kind) {
  let text = "";
  let cursor = null;
  do {
    const page = await owner.exportRecords({ kind, cursor });
    text += page.csvText;
    cursor = page.nextCursor;
  } while (cursor);
  return text;
}

async function exportRows(owner, kind) {
  return Papa.parse(await exportText(owner, kind), { header: true, skipEmptyLines: true }).data;
}

test("exports customers without an active subscription", async () => {
  const { owner, addCustomer } = await createEmptyBusinessFixture({
    subscriptionStatus: "canceled",
  });
  backend.clock.setNow("2027-01-05T02:30:00Z");
  await addCustomer({ name: "Renée Müller", phone: "5035550104" });

  expect(await exportRows(owner, "customers")).toEqual([
    {
      Name: "Renée Müller",
      Phone: "(503) 555-0104",
      Email: "",
      "Opted out": "No",
      Reviews: "0",
      Added: "2027-01-04 18:30",
    },
  ]);
});

test.each(["=1+1", "+1 great", "-2", "@SUM(A1)", "=A1\nsecond line"])(
  "keeps the review text %j from being a formula",
  async (text) => {
    const { owner, addReview } = await createEmptyBusinessFixture();
    await addReview({ text });

    expect(await exportRows(owner, "reviews")).toMatchObject([{ Text: `'${text}` }]);
  },
);

test("exports who sent each customer", async () => {
  const { owner, addCustomer } = await createEmptyBusinessFixture();
  const customer = await addCustomer({ name: "Joe Lindqvist" });
  await owner.addReferralAnswer({ customerId: customer.id, referrerText: 'Ben, my "neighbor"' });

  expect(await exportRows(owner, "referrals")).toMatchObject([
    { Customer: "Joe Lindqvist", "Sent by": 'Ben, my "neighbor"' },
  ]);
});

test("leaves erased customers out", async () => {
  const { owner, addCustomer } = await createEmptyBusinessFixture();
  const customer = await addCustomer({ name: "Ana Ruiz" });
  await owner.eraseCustomer({ customerId: customer.id });

  expect(await exportRows(owner, "customers")).toEqual([]);
});

test("exports every row once across pages when the rows share a creation time", async () => {
  const { owner } = await createEmptyBusinessFixture();
  const names = Array.from({ length: 2001 }, (_, index) => `P${index}`);
  backend.clock.setNow("2027-01-05T02:30:00Z");
  await owner.importCustomers({ fileBase64: btoa(["name", ...names].join("\n")) });

  const rows = await exportRows(owner, "customers");

  expect(rows.map((row) => row.Name).sort()).toEqual(names.sort());
});

test("produces a customers file that imports into another business", async () => {
  const source = await createEmptyBusinessFixture();
  const target = await createEmptyBusinessFixture();
  const details = { name: "Seán O’Neil", phone: "+442079460018", email: "sean@example.com" };
  await source.addCustomer(details);
  const fileBase64 = Buffer.from(await exportText(source.owner, "customers")).toString("base64");

  await target.owner.importCustomers({ fileBase64 });

  expect(await target.listRecords("customers")).toMatchObject([details]);
});
