import { screen, waitFor } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { createPermissions } from "sentby-functions/contracts/access.js";
import { createFakeServices } from "../../dev/fakes/app/createFakeServices";
import { colorScheme } from "../../src/services/device/colorScheme";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressControl, waitForRoute } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";
import { createWrongCode, extractCode } from "../support/oneTimeCodes";

async function readInboxCode(address) {
  await screen.findByLabelText("Six-digit code");
  const messages = await backend.listInboxMessages(address);
  return extractCode(messages.at(-1).text);
}

async function requestSignInCode(email) {
  await fillField("Email or mobile number", email);
  await pressButton("Send code");
  return readInboxCode(email);
}

describe("sign-in", () => {
  test("takes a new user from an emailed code to the Home of a subscribed business", async () => {
    const app = await renderApp();
    const code = await requestSignInCode(backend.createUniqueEmail());
    await fillField("Six-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);
    await fillField("Your name", "Rosa Vidal");
    await pressButton("Continue");

    await pressButton("Create business");
    await fillField("Business name", "Vidal Roofing");
    await fillField("Business phone", "(503) 555-0123");
    await pressButton("Category");
    await pressControl("radio", "Roofer");
    await pressButton("Service area");
    await pressButton("Use my location");
    await screen.findByRole("button", { name: "Service area, Portland, OR" });
    await pressButton("Create business");
    await pressButton("Start plan");

    await waitForRoute(app, "Home");
    const { businessId } = app.store.getState().session.account;
    expect(await backend.getDocument(`businesses/${businessId}`)).toMatchObject({
      name: "Vidal Roofing",
      category: "roofer",
      subscriptionStatus: "active",
    });
  });

  test("clears a wrong code and says that it is invalid", async () => {
    await renderApp();
    const code = await requestSignInCode(backend.createUniqueEmail());

    await fillField("Six-digit code", createWrongCode(code));

    expect(await screen.findByText(/^Invalid code/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue(""));
  });

  test("disables Send code under a banner while offline", async () => {
    const app = await renderApp();

    await app.setOnline(false);

    expect(screen.getByText(/re offline/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();
  });

  test("restores the session from secure storage and the last account after a restart", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const app = await renderApp({ client: owner });

    const restartedApp = await app.restart();

    const { auth } = restartedApp.services.firebase;
    await waitFor(() => expect(auth.currentUser?.uid).toBe(owner.userId));
    expect(await screen.findByLabelText("Switch account, Cedar Plumbing")).toBeOnTheScreen();
  });
});

describe("accounts", () => {
  test("opens the business after accepting its invitation", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const invitee = await backend.createUser();
    await owner.inviteMember({ contact: invitee.contact, permissions: createPermissions([]) });
    const app = await renderApp({ client: invitee });

    await pressButton("Accept invitation from Cedar Plumbing");

    await waitForRoute(app, "Home");
    expect(screen.getByLabelText("Switch account, Cedar Plumbing")).toBeOnTheScreen();
  });

  test("removes an invitation once declining it is confirmed", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const invitee = await backend.createUser();
    await owner.inviteMember({ contact: invitee.contact, permissions: createPermissions([]) });
    await renderApp({ client: invitee });

    await pressButton("Decline invitation from Cedar Plumbing");
    await pressButton("Decline");

    expect(await screen.findByText("Set up your business")).toBeOnTheScreen();
  });

  test("keeps an edited form when the user cancels an account switch", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "CreateBusiness" });
    await fillField("Business name", "Second Shop");

    await pressButton("Switch account, Cedar Plumbing");
    await pressButton("Olivia Grant, Personal account");
    await pressButton("Keep editing");
    await pressButton("Close");

    expect(await screen.findByLabelText("Business name")).toHaveDisplayValue("Second Shop");
  });

  test("takes the time zone and country from a typed town when location is denied", async () => {
    const app = await renderApp({ client: await backend.createUser(), route: "CreateBusiness" });
    app.services.location.setPromptAnswer("denied");
    await fillField("Business name", "Maple Dental");
    await fillField("Business phone", "416-555-0123");
    await pressButton("Category");
    await pressControl("radio", "Dentist");

    await pressButton("Service area");
    await pressButton("Use my location");
    await screen.findByText(/Type your town instead/);
    await fillField("Town or city", "toron");
    await pressButton("Toronto, Ontario, Canada");
    await pressButton("Larger area");
    await pressButton("Create business");

    await waitForRoute(app, "Subscription");
    const { businessId } = app.store.getState().session.account;
    expect(await backend.getDocument(`businesses/${businessId}`)).toMatchObject({
      timeZone: "America/Toronto",
      countryCode: "CA",
      serviceArea: { lat: 43.7, radiusKm: 25 },
    });
  });
});

describe("subscription", () => {
  test("keeps the last status while billing is unreachable", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const app = await renderApp({ client: owner });
    app.services.billingControls.setFailure("billing_unreachable");

    await app.navigate("Subscription");

    expect(await screen.findByText(/last known status/)).toBeOnTheScreen();
    expect(screen.getByText("Active")).toBeOnTheScreen();
  });

  test("shows an error and keeps the plan when billing refuses", async () => {
    const { owner } = await backend.createEmptyBusinessFixture({ subscriptionStatus: "canceled" });
    const app = await renderApp({ client: owner, route: "Subscription" });
    app.services.billingControls.setFailure("billing_refused");

    await pressButton("Restart plan");

    expect(await screen.findByText(/Billing declined the request/)).toBeOnTheScreen();
    expect(screen.getByText("Canceled")).toBeOnTheScreen();
  });
});

describe("settings", () => {
  test("saves a new name", async () => {
    await renderApp({ client: await backend.createUser(), isPersonal: true, route: "Settings" });

    await pressButton(/Change your name/);
    await fillField("Your name", "Pat Lee");
    await pressButton("Save");

    expect(await screen.findByText("Pat Lee")).toBeOnTheScreen();
  });

  test("applies each chosen appearance to native views", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    const device = { ...createFakeServices(), colorScheme };
    const client = await backend.createUser();
    await renderApp({ client, device, isPersonal: true, route: "Settings" });

    await pressControl("tab", "Dark");
    await pressControl("tab", "System");

    expect(setColorScheme.mock.calls).toEqual([["unspecified"], ["dark"], ["unspecified"]]);
  });

  test("adds a mobile number that a texted code proves", async () => {
    const lineNumber = String(Date.now()).slice(-4);
    await renderApp({ client: await backend.createUser(), isPersonal: true, route: "Settings" });

    await pressButton(/Add mobile number/);
    await fillField("Mobile number", `971 555 ${lineNumber}`);
    await pressButton("Send code");
    await fillField("Six-digit code", await readInboxCode(`1971555${lineNumber}@sms.test`));

    expect(await screen.findByText(`(971) 555-${lineNumber}`)).toBeOnTheScreen();
  });
});

describe("legal links", () => {
  test("open the privacy policy before sign-in", async () => {
    const { services } = await renderApp();

    await pressControl("link", "Privacy policy");

    expect(services.links.calls).toEqual([{ type: "page", url: services.config.privacyPolicyUrl }]);
  });

  test.each(["Subscription", "Settings"])("omit a page without a URL on %s", async (routeName) => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const app = await renderApp({ client: owner });
    delete app.services.config.privacyPolicyUrl;

    await app.navigate(routeName);

    expect(await screen.findByRole("link", { name: /Terms of use/ })).toBeOnTheScreen();
    expect(screen.queryByText("Privacy policy")).toBeNull();
  });
});
