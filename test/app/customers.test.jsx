import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/app/backend";
import { fillField, pressButton } from "../support/app/interactions";
import { renderApp, TABLET_WINDOW } from "../support/app/renderApp";

const findButton = (name) => screen.findByRole("button", { name });

/** Ben Carter is on file, and Joe Lindqvist answered `referrerText`, if given. */
async function createFixture(referrerText) {
  const fixture = await backend.createEmptyBusinessFixture();
  const ben = await fixture.addCustomer({ name: "Ben Carter", phone: "503-555-0131" });
  const joe = await fixture.addCustomer({ name: "Joe Lindqvist" });
  if (referrerText) await fixture.owner.addReferralAnswer({ customerId: joe.id, referrerText });
  return { ...fixture, ben, joe };
}

test("matches every answer with the same text to a suggested customer", async () => {
  const { owner, ben, addCustomer, getRecord } = await createFixture("my neighbor ben");
  const dana = await addCustomer({ name: "Dana Reyes" });
  await owner.addReferralAnswer({ customerId: dana.id, referrerText: "My neighbor Ben" });
  await renderApp({ client: owner, route: "Referrals" });

  await pressButton(/^My neighbor ben, 2 referrals/);
  await pressButton("Match to a customer");
  await pressButton(/Ben Carter/);
  await pressButton("Match to Ben Carter");

  expect(await findButton(/^Ben Carter, 2 referrals/)).toBeOnTheScreen();
  expect(await getRecord("referrers", ben.id)).toMatchObject({ allTimeCount: 2 });
});

test("undoes a match from the customer page", async () => {
  const { owner, ben, joe } = await createFixture("my neighbor ben");
  await owner.matchReferralAnswer({ customerId: joe.id, referrerCustomerId: ben.id });
  await renderApp({ client: owner, route: "Customer", params: { customerId: joe.id } });

  await pressButton("Correct who sent Joe");
  await pressButton("Undo match");

  expect(await screen.findByText("Sent by “my neighbor ben”")).toBeOnTheScreen();
});

test("records an answer given aloud", async () => {
  const { owner } = await createFixture();
  await renderApp({ client: owner, route: "Referrals" });

  await pressButton("Record an answer");
  await pressButton(/Joe Lindqvist/);
  await fillField("A name or a place", "Farmers market");
  await pressButton("Save “Farmers market” as the answer");

  expect(await findButton(/^Farmers market, 1 referral/)).toBeOnTheScreen();
});

test("thanks a referrer by text from the user's phone and clears the mark", async () => {
  const { owner, ben } = await createFixture("Ben Carter");
  const { services } = await renderApp({ client: owner, route: "Referrals" });

  await pressButton("Thank Ben");
  await pressButton("Text it");

  expect(await findButton("Ben Carter, 1 referral, top referrer")).toBeOnTheScreen();
  expect(services.composers.calls).toEqual([
    {
      type: "text",
      phone: ben.phone,
      body: expect.stringContaining("recommending Cedar Plumbing"),
    },
  ]);
});

test("saves no thank-you note when the device has no composer", async () => {
  const { owner, listRecords } = await createFixture("Ben Carter");
  const { services } = await renderApp({ client: owner, route: "Referrals" });
  services.composers.setOutcome("unavailable");

  await pressButton("Thank Ben");
  await pressButton("Text it");

  expect(await screen.findByText("This device isn’t set up to send texts.")).toBeOnTheScreen();
  expect(await listRecords("thankYouNotes")).toEqual([]);
});

test("shows a referrer's page beside the full ranking on a tablet", async () => {
  const { owner, ben, addReview } = await createFixture("Ben Carter");
  await addReview({ customer: ben, text: "Honest every time." });
  await owner.addThankYouNote({ customerId: ben.id, text: "Sent a card." });
  const app = await renderApp({ client: owner, route: "Referrers", window: TABLET_WINDOW });

  await pressButton(/^Ben Carter, 1 referral/);

  for (const text of [
    "Joe Lindqvist",
    "Honest every time.",
    /^Noted by Olivia Grant/,
    "No saved deals yet",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(app.getRouteName()).toBe("Referrers");
});

test("finds a customer by the starts of two words in any order", async () => {
  const { owner } = await createFixture();
  await renderApp({ client: owner, route: "Customers" });
  await screen.findByText("Joe Lindqvist");

  await fillField("Name, phone or email", "CÁR be");

  await screen.findByText("Matches");
  expect(screen.getByText("Ben Carter")).toBeOnTheScreen();
  expect(screen.queryByText("Joe Lindqvist")).toBeNull();
});

test("asks before it reads more than 40 search candidates", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const names = Array.from({ length: 45 }, (_, index) => `Benjamin A${index}`);
  const lines = ["name,phone", ...names, "Benjamin Zed,503-555-0199"];
  await owner.importCustomers({ fileBase64: btoa(lines.join("\n")) });
  await renderApp({ client: owner, route: "Customers" });
  await fillField("Name, phone or email", "benjamin 0199");

  await pressButton("Keep searching");

  expect(await screen.findByText("Benjamin Zed")).toBeOnTheScreen();
});

test("searches the saved customers offline and says so", async () => {
  const { owner } = await createFixture();
  const app = await renderApp({ client: owner, route: "Customers" });
  await screen.findByText("Joe Lindqvist");
  await app.setOnline(false);

  await fillField("Name, phone or email", "(503) 555");

  expect(await screen.findByText(/only the 2 customers saved on this phone/)).toBeOnTheScreen();
  expect(await screen.findByText(/Showing what was saved at/)).toBeOnTheScreen();
  expect(screen.getByText("Ben Carter")).toBeOnTheScreen();
});

describe("a contact that is already on file", () => {
  async function submitKnownPhone() {
    const fixture = await createFixture();
    await renderApp({ client: fixture.owner, route: "CustomerForm" });
    await fillField("Name", "Lena Carter");
    await fillField(/^Mobile number/, "503.555.0131");
    await pressButton("Add customer");
    return fixture;
  }

  test("opens the existing customer without adding one", async () => {
    const { getSummary } = await submitKnownPhone();

    await pressButton(/Ben Carter/);

    expect(await screen.findByText("People Ben sent")).toBeOnTheScreen();
    expect(await getSummary()).toMatchObject({ customerCount: 2 });
  });

  test("adds a separate person", async () => {
    await submitKnownPhone();

    await pressButton("Add as a separate person");

    expect(await screen.findByText("People Lena sent")).toBeOnTheScreen();
  });
});

test("saves an edited customer", async () => {
  const { owner, ben } = await createFixture();
  await renderApp({ client: owner, route: "Customer", params: { customerId: ben.id } });

  await pressButton("More actions for Ben Carter");
  await pressButton("Edit details");
  await fillField("Email", " Ben@Example.com ");
  await pressButton("Save changes");

  expect(await findButton("Email ben@example.com")).toBeOnTheScreen();
});

describe("the edit form", () => {
  async function renderEditForm() {
    const fixture = await createFixture();
    const params = { customerId: fixture.ben.id };
    const { store } = await renderApp({ client: fixture.owner, route: "CustomerForm", params });
    await screen.findByDisplayValue("(503) 555-0131");
    const changePhone = (phone) =>
      fixture.owner.updateCustomer({ ...params, name: "Ben Carter", phone });
    const customerPath = `businesses/${fixture.businessId}/customers/${fixture.ben.id}`;
    const waitForPhone = (phone) =>
      waitFor(() => expect(store.getState().savedData.documents[customerPath].phone).toBe(phone));
    return { changePhone, waitForPhone };
  }

  test("shows a teammate's change while it is unedited", async () => {
    const { changePhone } = await renderEditForm();

    await changePhone("503-555-0177");

    expect(await screen.findByDisplayValue("(503) 555-0177")).toBeOnTheScreen();
  });

  test("keeps typed text when a teammate changes the customer", async () => {
    const { changePhone, waitForPhone } = await renderEditForm();
    await fillField("Name", "Benjamin Carter");

    await changePhone("503-555-0177");

    await waitForPhone("+15035550177");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Benjamin Carter");
  });
});

test("says when a customer was last asked for a review", async () => {
  const { owner, ben } = await createFixture();
  await owner.sendReviewRequest({ customerId: ben.id, channel: "sms" });

  await renderApp({ client: owner, route: "Customer", params: { customerId: ben.id } });

  expect(await screen.findByText("Last asked for a review today")).toBeOnTheScreen();
});

test("starts a new customer from the searched phone number", async () => {
  const { owner } = await createFixture();
  await renderApp({ client: owner, route: "Customers" });
  await fillField("Name, phone or email", "(503) 555-0177");

  await pressButton("Add customer");

  expect(await screen.findByLabelText(/^Mobile number/)).toHaveDisplayValue("(503) 555-0177");
});

test("shows no referral count offline when the customer's tally was never saved", async () => {
  const { owner } = await createFixture();
  const app = await renderApp({ client: owner, route: "Customers" });
  await screen.findByText("Ben Carter");
  await app.setOnline(false);

  await pressButton(/Ben Carter/);

  expect(await screen.findByLabelText("– referrals")).toBeOnTheScreen();
});

test("disables Match and Record an answer while offline", async () => {
  const { owner } = await createFixture("my neighbor ben");
  const app = await renderApp({ client: owner, route: "Referrals" });
  await findButton(/^Match/);

  await app.setOnline(false);

  expect(await findButton(/^Match/)).toBeDisabled();
  expect(await findButton("Record an answer")).toBeDisabled();
});

test("opens the dialer from the phone number", async () => {
  const { owner, ben } = await createFixture();
  const app = await renderApp({ client: owner, route: "Customer", params: { customerId: ben.id } });

  await pressButton("Call (503) 555-0131");

  expect(app.services.links.calls).toEqual([{ type: "url", url: "tel:+15035550131" }]);
});

test("merges a duplicate into the open customer", async () => {
  const { owner, ben, addCustomer } = await createFixture();
  await addCustomer({ name: "Benny Carter", email: "ben@example.com" });
  await renderApp({ client: owner, route: "Customer", params: { customerId: ben.id } });

  await pressButton("More actions for Ben Carter");
  await pressButton("Merge a duplicate");
  await pressButton(/Benny Carter/);
  await pressButton("Merge records");
  await pressButton("Merge");

  expect(await findButton("Email ben@example.com")).toBeOnTheScreen();
});

test("erases a customer after a confirmation", async () => {
  const { owner, ben } = await createFixture();
  await renderApp({ client: owner, route: "Customer", params: { customerId: ben.id } });

  await pressButton("More actions for Ben Carter");
  await pressButton("Erase personal data");
  await pressButton("Erase");

  expect(await screen.findByText("This customer’s data was erased")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/Ben Carter/)).toBeNull());
});
