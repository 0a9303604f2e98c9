import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Text as SvgText } from "react-native-svg";
import { mapWeekdays } from "sentby-functions/contracts/openingHours.js";
import { listMonths } from "../../src/screens/signed-in/Insights/monthlySeries";
import { backend } from "../support/app/backend";
import { fillField, pressButton, pressControl, pressSwitch } from "../support/app/interactions";
import { renderApp } from "../support/app/renderApp";

async function pickTime(fieldName, time) {
  await pressButton(fieldName);
  await fillField("Picker time", time);
  await pressButton("Confirm time");
}

describe("Business profile", () => {
  test("saves edited fields and a time zone found by name", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "BusinessProfile" });
    await pressButton("Edit profile");
    await fillField("Website", "Cedar.example");
    await pressButton(/^Time zone, Pacific/);
    await fillField("Time zone, city or country", "phoenix");
    await pressControl("radio", "Mountain Time (Phoenix)");

    await pressButton("Save");

    expect(await screen.findByText("cedar.example")).toBeOnTheScreen();
    expect(await getBusiness()).toMatchObject({
      timeZone: "America/Phoenix",
      phone: "+15035550100",
    });
  });

  test("adds a logo in one tap", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "BusinessProfile" });

    await pressButton("Add your logo");

    await screen.findByText("Logo added");
    expect((await getBusiness()).setupSteps.logo).toBe(true);
  });

  test("refuses a review link that is not Google's", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "BusinessProfile" });
    await pressButton(/Google review link/);
    await fillField("Your link", "reviews.example/cedar");

    await pressButton("Save");

    expect(await screen.findByText(/^Paste the review link/)).toBeOnTheScreen();
  });

  test("disables every editor offline", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const app = await renderApp({ client: owner, route: "BusinessProfile" });
    await screen.findByRole("button", { name: "Edit profile" });

    await app.setOnline(false);

    for (const name of ["Edit profile", "Add hours", /Google review link/, "Delete business"]) {
      expect(screen.getByRole("button", { name })).toBeDisabled();
    }
  });

  test("lets a pro share the page but not edit it", async () => {
    const { businessId, addMember } = await backend.createEmptyBusinessFixture();
    const { services } = await renderApp({ client: await addMember(), route: "BusinessProfile" });

    await pressButton("Share page");

    expect(services.sharing.calls).toMatchObject([
      { url: expect.stringContaining(`/b/${businessId}`) },
    ]);
    expect(screen.getByText("Only an owner can change the profile.")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Edit profile|Add hours|Delete business/ }),
    ).toBeNull();
  });
});

describe("Hours", () => {
  test("copies a shift that runs past midnight to the open days", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "OpeningHours" });
    await pickTime(/^Closes/, "02:00");
    await pressSwitch("Open on Friday");
    await pressButton("Copy");
    await pressButton("Every day you’re open");

    await pressButton("Save");

    await screen.findByText("Hours saved");
    expect((await getBusiness()).openingHours).toMatchObject({
      thursday: [{ opensAt: "09:00", closesAt: "02:00" }],
      friday: [],
    });
  });

  test("restores a day's hours when it is turned on again", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "OpeningHours" });
    await pickTime(/^Closes/, "19:00");
    await pressSwitch("Open on Monday");

    await pressSwitch("Open on Monday");

    expect(screen.getByRole("button", { name: /^Closes, 7:00\sPM/ })).toBeOnTheScreen();
  });

  test("explains an overlap as soon as it is made", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    await renderApp({ client: owner, route: "OpeningHours" });
    await pressButton("Add hours");

    await pickTime(/^Opens again/, "16:00");

    expect(
      await screen.findByText("Monday’s hours overlap: 9 AM – 5 PM and 4 PM – 9 PM."),
    ).toBeOnTheScreen();
  });

  test("removes the hours after a confirmation", async () => {
    const { owner, getBusiness } = await backend.createEmptyBusinessFixture();
    await owner.setOpeningHours({ openingHours: mapWeekdays(() => []) });
    await renderApp({ client: owner, route: "OpeningHours" });
    await pressButton("Remove hours from page");

    await pressButton("Remove");

    await screen.findByText("Hours removed");
    expect((await getBusiness()).openingHours).toBeNull();
  });
});

describe("Insights", () => {
  test("opens from Home's figures and gives each chart as text", async () => {
    const { owner, addReview } = await backend.createEmptyBusinessFixture();
    await addReview({ stars: 4 });
    await renderApp({ client: owner });

    await pressButton("4.0 stars, 1 review");

    expect(
      await screen.findByLabelText(/^Reviews by month.*: 0 reviews\. \w+ \d+: 1 review\.$/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Average rating by month.*: 4\.0 stars\.$/)).toBeOnTheScreen();
  });

  test("shows all 12 months offline without having been opened", async () => {
    const { owner, businessId } = await backend.createEmptyBusinessFixture();
    for (const { key } of listMonths(Date.now(), backend.BUSINESS_INPUT.timeZone)) {
      await backend.services.firestore
        .doc(`businesses/${businessId}/monthlyTotals/${key}`)
        .set({ referralCount: 2 });
    }
    const app = await renderApp({ client: owner });
    await waitFor(() =>
      expect(Object.keys(app.store.getState().savedData.lists).join()).toContain("monthlyTotals"),
    );
    await app.setOnline(false);

    await app.navigate("Insights");

    expect(
      await screen.findByLabelText(/^Referrals by month\.( \w+ \d+: 2 referrals\.){12}$/),
    ).toBeOnTheScreen();
  });

  test("draws each chart's values once it has a width", async () => {
    const { owner, businessId } = await backend.createEmptyBusinessFixture();
    const { key } = listMonths(Date.now(), backend.BUSINESS_INPUT.timeZone).at(-1);
    await backend.services.firestore.doc(`businesses/${businessId}/monthlyTotals/${key}`).set({
      starCounts: { 4: 1200 },
      requestCounts: { sms: { sent: 4, opened: 2, answered: 1 } },
    });
    await renderApp({ client: owner, route: "Insights" });
    const charts = await screen.findAllByLabelText(/by month|^Text: 4 sent, 2 opened, 1 answered$/);

    charts.forEach((chart) =>
      fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320, height: 156 } } }),
    );

    expect(charts).toHaveLength(3);
    expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toEqual(
      expect.arrayContaining(["1.2k", "4.0"]),
    );
  });

  test("offers a new business its first request", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await renderApp({ client: owner, route: "Insights" });

    expect(await screen.findByText("Nothing to chart yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Request a review" })).toBeOnTheScreen();
  });
});
