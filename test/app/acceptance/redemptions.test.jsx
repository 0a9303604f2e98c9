import { screen } from "@testing-library/react-native";
import { backend } from "../../support/app/backend";
import { pressButton } from "../../support/app/interactions";
import { renderApp } from "../../support/app/renderApp";
import { createDealFixture } from "../../support/deals";

test("acceptance check 7: confirming past a limit of 1 says that the limit has been reached", async () => {
  const { owner, addRedemption, getDeal } = await createDealFixture(backend, {
    redemptionLimit: 1,
  });
  const firstRedemption = await addRedemption("Priya Nair");
  await addRedemption("Ben Carter");
  await owner.confirmRedemption(firstRedemption);
  await renderApp({ client: owner, route: "Redemptions" });

  await pressButton("Confirm deal for Ben Carter");

  expect(await screen.findByText("This deal’s limit of 1 has been reached.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Edit deal" })).toBeEnabled();
  expect(await getDeal()).toMatchObject({ redeemedCount: 1 });
});
