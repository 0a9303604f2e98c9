import { screen } from "@testing-library/react-native";
import { backend } from "../../support/app/backend";
import { pressControl } from "../../support/app/interactions";
import { renderApp } from "../../support/app/renderApp";

test("acceptance check 2: lists the referrer named by three answers first, with count 3", async () => {
  const { owner, addCustomer } = await backend.createEmptyBusinessFixture();
  await addCustomer({ name: "Maria Okafor" });
  await addCustomer({ name: "Ben Carter" });
  for (const referrerText of ["Maria Okafor", "Maria Okafor", "Maria Okafor", "Ben Carter"]) {
    const { id: customerId } = await addCustomer({ name: "Dana Reyes" });
    await owner.addReferralAnswer({ customerId, referrerText });
  }
  await renderApp({ client: owner });

  await pressControl("tab", /Referrals/);

  const [firstRow, secondRow] = await screen.findAllByRole("button", { name: /, \d+ referral/ });
  expect(firstRow).toHaveAccessibleName(/^Maria Okafor, 3 referrals, top referrer/);
  expect(secondRow).toHaveAccessibleName(/^Ben Carter, 1 referral, not thanked/);
});
