import { once } from "node:events";
import { createFakeBillingApp } from "../../../dev/fakes/server/fakeBillingApp.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const { services, createEmptyBusinessFixture } = setUpBackend();
let server;

beforeAll(async () => {
  server = createFakeBillingApp(services).listen(0, "127.0.0.1");
  await once(server, "listening");
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

function postForm(path, fields) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return fetch(url, { method: "POST", body: new URLSearchParams(fields) });
}

test("sets the status that is chosen on the page", async () => {
  const { businessId, getBusiness } = await createEmptyBusinessFixture();

  await postForm(`/?businessId=${businessId}`, { status: "past_due" });

  expect(await getBusiness()).toMatchObject({ subscriptionStatus: "past_due" });
});

test("rejects an unknown status", async () => {
  const { businessId } = await createEmptyBusinessFixture();

  const response = await postForm("/status", { businessId, status: "paid" });

  expect([response.status, await response.json()]).toMatchObject([400, { fieldName: "status" }]);
});
