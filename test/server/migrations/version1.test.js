import { noop } from "es-toolkit";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { migrateBusiness } from "sentby-functions/migrations/migrateBusiness.js";
import { createUnusedCode } from "sentby-functions/redemptions/issueRedemption.js";
import { createDealFixture } from "../../support/deals.js";
import { convertToVersion1 } from "../../support/server/convertToVersion1.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();

describe.each([
  ["before the migration", noop],
  ["after the migration", migrateBusiness],
])("data of version 1, %s", (_, migrate) => {
  async function reopenFromVersion1(fixture) {
    await convertToVersion1(fixture);
    await migrate(backend.services, fixture.businessId);
  }

  test("links a consumer to their stored customer", async () => {
    const fixture = await createDealFixture(backend);
    const { customer, createConsumer, getRecord } = fixture;
    const consumer = await createConsumer({ displayName: customer.name, contact: customer.email });
    await reopenFromVersion1(fixture);

    await consumer.leaveReview({ stars: 5 });

    expect(await getRecord("customers", customer.id)).toMatchObject({
      consumerUserId: consumer.userId,
    });
  });

  test("credits an answer to the stored customer whom it names", async () => {
    const fixture = await createDealFixture(backend);
    const { customer, createConsumer, listRecords } = fixture;
    const consumer = await createConsumer();
    await reopenFromVersion1(fixture);

    await consumer.answerReferralQuestion({ referrerText: customer.name });

    expect(await listRecords("referralAnswers")).toMatchObject([
      { referrerCustomerId: customer.id },
    ]);
  });

  test("does not save a saved deal again", async () => {
    const fixture = await createDealFixture(backend);
    const { contentId, createConsumer, listRecords } = fixture;
    const consumer = await createConsumer();
    await consumer.saveDeal({ contentId });
    await reopenFromVersion1(fixture);

    await consumer.saveDeal({ contentId });

    expect(await listRecords("dealSaves")).toHaveLength(1);
  });

  test("returns the code of a stored pending redemption", async () => {
    const fixture = await createDealFixture(backend);
    const { consumer, code } = await fixture.addRedemption();
    await reopenFromVersion1(fixture);

    const result = await consumer.requestRedemption({ contentId: fixture.contentId });

    expect(result.code).toBe(code);
  });

  test("refuses a customer who has a stored confirmed redemption", async () => {
    const fixture = await createDealFixture(backend);
    const { consumer, redemptionId } = await fixture.addRedemption();
    await fixture.owner.confirmRedemption({ redemptionId });
    await reopenFromVersion1(fixture);

    const resultPromise = consumer.requestRedemption({ contentId: fixture.contentId });

    await expect(resultPromise).rejects.toMatchObject({ details: { reason: "already_redeemed" } });
  });

  test("does not issue the code of a stored pending redemption", async () => {
    const fixture = await createDealFixture(backend);
    const candidateCodes = [(await fixture.addRedemption()).code, "R4XW9C"];
    await reopenFromVersion1(fixture);

    const code = await runBusinessTransaction(backend.services, fixture.businessId, (scope) =>
      createUnusedCode(scope, () => candidateCodes.shift()),
    );

    expect(code).toBe("R4XW9C");
  });

  test("accepts a stored invitation with its permissions", async () => {
    const fixture = await backend.createEmptyBusinessFixture();
    const invitee = await backend.createUser();
    await inviteContact(fixture.owner, invitee.contact, ["publish"]);
    await reopenFromVersion1(fixture);

    await invitee.acceptInvitation({ businessId: fixture.businessId });

    expect(await fixture.getRecord("memberships", invitee.userId)).toMatchObject({
      status: "active",
      permissions: { publish: true },
    });
  });

  test("does not invite a contact who has a stored invitation", async () => {
    const fixture = await backend.createEmptyBusinessFixture();
    await inviteContact(fixture.owner, "sam@example.com");
    await reopenFromVersion1(fixture);

    const resultPromise = inviteContact(fixture.owner, "sam@example.com");

    await expect(resultPromise).rejects.toMatchObject({ details: { reason: "already_invited" } });
  });
});
