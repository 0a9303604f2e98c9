import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressControl, waitForRoute } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";
import { addFailedRequest, findTimeZoneAtHour } from "../support/requests";

const createFixtureAtHour = (hour) =>
  backend.createBusinessFixture({ timeZone: findTimeZoneAtHour(hour) });

function renderAskPanel({ owner, customer }) {
  return renderApp({ client: owner, route: "RequestReview", params: { customerId: customer.id } });
}

function renderPendingRequests({ owner }) {
  return renderApp({ client: owner, route: "Reviews", params: { tab: "requests" } });
}

test("texts a recent customer in 3 taps from Home", async () => {
  const { owner, listRecords } = await createFixtureAtHour(12);
  await renderApp({ client: owner });

  await pressButton("Request review");
  await pressControl("radio", /Alex Moreno/);
  await pressButton("Text");

  await screen.findByText("Text sent to Alex");
  expect(await listRecords("reviewRequests")).toMatchObject([
    { channel: "sms", status: "pending" },
  ]);
});

test("shows a QR code in 1 tap from Home, which follows the scan and the review", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner });

  await pressButton("Show QR");

  const code = await screen.findByRole("img", { name: "QR code for the review page" });
  const url = code.find(({ props }) => typeof props.value === "string").props.value;
  expect(app.services.keepAwake.isActive).toBe(true);
  await backend.fetch(`${url}/opened`, { method: "POST" });
  expect(await screen.findByText(/^Scanned/)).toBeOnTheScreen();
  await backend.fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: "stars=5&customerName=Dana+Reyes",
  });
  expect(await screen.findByText("Thank you, Dana!")).toBeOnTheScreen();
});

test("sends no text at 11 PM unless the user confirms", async () => {
  const fixture = await createFixtureAtHour(23);
  await renderAskPanel(fixture);

  await pressButton("Text");
  await pressButton("Not now");

  expect(await screen.findByRole("button", { name: "Text" })).toBeEnabled();
  expect(await fixture.listRecords("reviewRequests")).toEqual([]);
});

test("explains the contacts permission, then starts a customer from the picked contact", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "RequestReview" });

  await pressButton("From contacts");
  await pressButton("Continue");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Tessa Whitfield");
  expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("(503) 555-0188");
});

test("returns from a new customer's form to the send buttons without a snackbar", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "RequestReview" });

  await pressButton("New customer");
  await fillField("Name", "Ben Carter");
  await pressButton("Add customer");

  await screen.findByText("Ask Ben");
  expect(screen.queryByText("Customer added")).toBeNull();
});

test("starts a new customer from the searched name", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "RequestReview" });
  await fillField("Name, phone or email", "tessa whitfield");

  await pressButton("New customer");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Tessa Whitfield");
});

test("disables every control that starts a write while offline", async () => {
  const app = await renderAskPanel(await backend.createBusinessFixture());
  await screen.findByText("Ask Alex");

  await app.setOnline(false);

  for (const name of ["From contacts", "New customer", "Ask several", "Edit message", "Text"]) {
    expect(await screen.findByRole("button", { name })).toBeDisabled();
  }
});

test("enables Text once a missing number is added from the panel", async () => {
  const { owner, addCustomer } = await backend.createEmptyBusinessFixture();
  const customer = await addCustomer({ name: "Omar Haddad", email: "omar@example.com" });
  await renderAskPanel({ owner, customer });

  await pressButton("Add mobile number");
  await fillField(/^Mobile number/, "503 555 0177");
  await pressButton("Save changes");

  await waitFor(() => expect(screen.getByRole("button", { name: "Text" })).toBeEnabled());
});

test("offers manual entry when contacts access is denied", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const app = await renderApp({ client: owner, route: "RequestReview" });
  app.services.contacts.setPermission("denied");

  await pressButton("From contacts");
  await screen.findByText("Contacts access is off");
  await pressButton("Type it instead");

  await waitForRoute(app, "CustomerForm");
});

test("retries a failed request", async () => {
  const fixture = await backend.createBusinessFixture();
  await addFailedRequest(backend, fixture);
  await renderPendingRequests(fixture);
  const retryButton = await screen.findByRole("button", { name: /^Retry/, disabled: false });

  await userEvent.press(retryButton);

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(await backend.listInboxMessages(fixture.customer.email)).toHaveLength(1);
});

test("says why a retry from the user's own phone did not open a composer", async () => {
  const fixture = await backend.createBusinessFixture();
  await addFailedRequest(backend, fixture);
  const [{ id: requestId }] = await fixture.listRecords("reviewRequests");
  const requestPath = `businesses/${fixture.businessId}/reviewRequests/${requestId}`;
  await backend.services.firestore.doc(requestPath).update({ isFromOwnPhone: true });
  const app = await renderPendingRequests(fixture);
  app.services.composers.setOutcome("unavailable");

  await userEvent.press(await screen.findByRole("button", { name: /^Retry/, disabled: false }));

  const getSnackbarMessage = () => app.store.getState().overlay.snackbar?.message;
  await waitFor(() =>
    expect(getSnackbarMessage()).toBe("This device isn’t set up to send emails."),
  );
});

test("cancels a failed request", async () => {
  const fixture = await backend.createBusinessFixture();
  await addFailedRequest(backend, fixture);
  await renderPendingRequests(fixture);
  await screen.findByText("Email not delivered · today");

  await pressButton("Cancel request to Alex Moreno");
  await pressButton("Cancel request");

  expect(await screen.findByText("No requests pending")).toBeOnTheScreen();
});

test("cancels a pending request after a confirmation", async () => {
  const fixture = await backend.createBusinessFixture();
  await fixture.owner.sendReviewRequest({ customerId: fixture.customer.id, channel: "sms" });
  await renderPendingRequests(fixture);

  await pressButton("Cancel request to Alex Moreno");
  await pressButton("Cancel request");

  expect(await screen.findByText("No requests pending")).toBeOnTheScreen();
});

test("lists each outcome of a bulk text, which needs a confirmation at 6 AM", async () => {
  const { owner, addCustomer } = await createFixtureAtHour(6);
  await addCustomer({ name: "Omar Haddad", email: backend.createUniqueEmail() });
  await renderApp({ client: owner, route: "BulkRequest" });
  await pressControl("checkbox", /Alex Moreno/);
  await pressControl("checkbox", /Omar Haddad/);

  await pressButton("Text them");
  await pressButton("Text anyway");

  expect(await screen.findByText("1 of 2 sent")).toBeOnTheScreen();
  expect(screen.getByText("No mobile number on file")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Email Omar Haddad instead" })).toBeEnabled();
});

test("previews the request message while it is edited, and saves it", async () => {
  const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "RequestMessage" });

  await userEvent.paste(await screen.findByLabelText("Message"), "Thanks,");
  await pressButton("Insert first name");

  expect(await screen.findByText("Thanks, Alex Your review link")).toBeOnTheScreen();
  await pressButton("Save message");
  await screen.findByText("Message saved");
  expect((await getBusiness()).requestMessage).toBe("Thanks, {first name}");
});

test.each([
  ["Thanks for calling", "Thanks {first name} for calling"],
  ["Thanks , call us", "Thanks {first name}, call us"],
])("spaces a placeholder inserted after the first word of %p", async (message, expectedMessage) => {
  const { owner } = await backend.createEmptyBusinessFixture();
  await renderApp({ client: owner, route: "RequestMessage" });
  await fillField("Message", message);
  const selection = { start: "Thanks ".length, end: "Thanks ".length };
  fireEvent(screen.getByLabelText("Message"), "selectionChange", { nativeEvent: { selection } });

  await pressButton("Insert first name");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue(expectedMessage);
});
