import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../dev/fakes/app/createFakeServices";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressControl } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";
import { createDealFixture, DEAL_INPUT } from "../support/deals";

const CONFIRM_LABEL = "Confirm deal for Priya Nair";

/** Opens Redemptions with one pending code, of Priya Nair, on a deal with a limit of 20. */
async function renderPendingRedemption(appOptions) {
  const fixture = await createDealFixture(backend, { redemptionLimit: 20 });
  const { code } = await fixture.addRedemption();
  const app = await renderApp({ client: fixture.owner, route: "Redemptions", ...appOptions });
  await screen.findByText("0 of 20 used");
  return { ...fixture, code, app };
}

/** Opens Leads from Home's card, with one request from Nina Brooks, whom Maria Okafor sent. */
async function renderPendingLead() {
  const fixture = await backend.createReferralFixture();
  await fixture.addLead();
  const app = await renderApp({ client: fixture.owner });
  await pressButton(/1 referred friend to contact/);
  return { ...fixture, app };
}

describe("Redemptions", () => {
  test("confirms a code typed in lower case", async () => {
    const { code, getDeal } = await renderPendingRedemption();

    await fillField("Customer’s code", code.toLowerCase());
    await screen.findByText("Code found");
    await pressButton(CONFIRM_LABEL);

    expect(await screen.findByText("No codes waiting")).toBeOnTheScreen();
    expect(await getDeal()).toMatchObject({ redeemedCount: 1 });
  });

  test("keeps an unknown code and says that nobody has it", async () => {
    await renderPendingRedemption();

    await fillField("Customer’s code", "000000");

    expect(await screen.findByText(/No customer has that code/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Customer’s code")).toHaveDisplayValue("000000");
  });

  test("confirms a scanned code after the camera is allowed", async () => {
    const { code, getDeal } = await renderPendingRedemption();

    await pressButton("Scan");
    await pressButton("Continue");
    await fillField("Scanned text", code);
    fireEvent(screen.getByLabelText("Scanned text"), "submitEditing");
    await pressButton(CONFIRM_LABEL);

    expect(await screen.findByText("No codes waiting")).toBeOnTheScreen();
    expect(await getDeal()).toMatchObject({ redeemedCount: 1 });
  });

  test("offers typing when the camera is denied", async () => {
    const device = createFakeServices();
    device.camera.setPermission("denied");
    const { app } = await renderPendingRedemption({ device });
    await pressButton("Scan");
    await screen.findByText("The camera is off for Sentby");

    await pressButton("Type the code instead");

    expect(app.getRouteName()).toBe("Redemptions");
  });

  test("moves a declined code to the history", async () => {
    await renderPendingRedemption();

    await pressButton("Decline deal for Priya Nair");
    await pressButton("Decline code");
    await screen.findByText("No codes waiting");
    await pressButton("History");
    await pressControl("tab", "Declined");

    expect(await screen.findByText("Priya Nair")).toBeOnTheScreen();
  });

  test("keeps the history readable after the deal is deleted", async () => {
    const { owner, addRedemption, contentId } = await createDealFixture(backend);
    await owner.confirmRedemption(await addRedemption());
    await owner.deleteContent({ contentId });

    await renderApp({ client: owner, route: "RedemptionHistory" });

    expect(await screen.findByText(DEAL_INPUT.title)).toBeOnTheScreen();
    expect(screen.getByText("Confirmed by Olivia")).toBeOnTheScreen();
  });

  test("disables Confirm for a member without the permission and says why", async () => {
    const { addMember, addRedemption } = await createDealFixture(backend);
    await addRedemption();

    await renderApp({ client: await addMember(), route: "Redemptions" });

    expect(await screen.findByRole("button", { name: CONFIRM_LABEL })).toBeDisabled();
    expect(screen.getByText(/You need the “Confirm deals” permission/)).toBeOnTheScreen();
  });
});

describe("Leads", () => {
  test("calls the friend", async () => {
    const { app } = await renderPendingLead();

    await pressButton("Call (503) 555-0171");

    expect(app.services.links.calls).toEqual([{ type: "url", url: "tel:+15035550171" }]);
  });

  test("accepts the friend as a customer whom the referrer sent", async () => {
    await renderPendingLead();

    await pressButton("Accept Nina Brooks");

    expect(await screen.findByText("Nina is now a customer, sent by Maria")).toBeOnTheScreen();
  });

  test("dismisses the request", async () => {
    await renderPendingLead();

    await pressButton("Dismiss Nina Brooks");
    await pressButton("Dismiss");

    expect(await screen.findByText("Nobody is waiting")).toBeOnTheScreen();
  });
});
