import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { routes } from "../../src/navigation/routes";
import { backend } from "../support/app/backend";
import { renderApp } from "../support/app/renderApp";

let renderOptionsByArea;
/** The union of every route's parameters: each screen takes the ones that it needs. */
let routeParams;

beforeAll(async () => {
  const { owner, customer, addReview } = await backend.createBusinessFixture();
  const review = await addReview({ customer, text: "Great work." });
  const { contentId } = await owner.createContent({ type: "tip", title: "Tip", body: "Text" });
  const referrer = await owner.createCustomer({ name: "Maria Okafor" });
  await owner.addReferralAnswer({
    customerId: customer.id,
    referrerCustomerId: referrer.customerId,
  });

  routeParams = {
    contact: owner.contact,
    contentId,
    customerId: customer.id,
    membershipId: owner.userId,
    referrerKey: referrer.customerId,
    reviewId: review.id,
  };
  renderOptionsByArea = {
    signedOut: {},
    onboarding: { client: await backend.signIn({ contact: backend.createUniqueEmail() }) },
    picker: { client: await backend.createUser() },
    personal: { client: owner, isPersonal: true },
    business: { client: owner },
  };
});

test.each(routes)(
  "$name has its help text and, when signed in, the account switcher",
  async ({ name, areas: [area], help }) => {
    await renderApp({ ...renderOptionsByArea[area], route: name, params: routeParams });
    await waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));
    const switchers = screen.queryAllByRole("button", { name: /^Switch account/ });

    await userEvent.press(screen.getByRole("button", { name: "Help" }));

    expect(await screen.findByText(help.steps[0])).toBeOnTheScreen();
    expect(switchers).toHaveLength(area === "signedOut" ? 0 : 1);
  },
);

test("gives no two routes the same help text", () => {
  expect(new Set(routes.map(({ help }) => help.steps.join())).size).toBe(routes.length);
});
