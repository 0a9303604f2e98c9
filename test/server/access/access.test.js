import { without } from "es-toolkit";
import { PERMISSION_NAMES } from "sentby-functions/contracts/access.js";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { operationSamples } from "../../support/operationSamples.js";
import { resetInvitationRateLimit } from "../../support/samples/team.js";
import { observeWrites } from "../../support/server/observeWrites.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";
import { ACCESS_TABLE, FOREIGN_RECORD_OUTCOMES, OUTSIDER_REFUSALS } from "./accessTable.js";

const backend = setUpBackend();

const INACTIVE_STATUSES = ["none", "past_due", "canceled"];
const FORBIDDEN = { outcome: "permission_denied", httpStatus: 403, writtenPaths: [] };

let fixture;
let otherFixture;
const prosWithOnly = {};
const prosWithout = {};

// Each outsider was offered or once held every permission, so only the status can refuse them.
const outsiderFactories = {
  async stranger() {
    return (await backend.createUser()).withBusiness(fixture.businessId);
  },
  async invitedMember() {
    const client = await outsiderFactories.stranger();
    await resetInvitationRateLimit(fixture);
    await inviteContact(fixture.owner, client.contact, PERMISSION_NAMES);
    return client;
  },
  async removedMember() {
    const member = await fixture.addMember({ role: "owner" });
    await fixture.owner.removeMember({ membershipId: member.userId });
    return member;
  },
};
const OUTSIDER_NAMES = Object.keys(outsiderFactories);
const outsiders = {};

beforeAll(async () => {
  fixture = await backend.createBusinessFixture();
  otherFixture = await backend.createBusinessFixture();
  for (const name of OUTSIDER_NAMES) outsiders[name] = await outsiderFactories[name]();
  outsiders.otherOwner = otherFixture.owner.withBusiness(fixture.businessId);
  prosWithout.owner = await fixture.addMember({ permissionNames: PERMISSION_NAMES });
  for (const name of PERMISSION_NAMES) {
    prosWithOnly[name] = await fixture.addMember({ permissionNames: [name] });
    prosWithout[name] = await fixture.addMember({
      permissionNames: without(PERMISSION_NAMES, name),
    });
  }
});

/** Returns the call's `outcome`, which is "success" or a refusal reason, and what it wrote. */
async function callOperation(client, operationName, input) {
  const { error, writtenPaths } = await observeWrites(() => client[operationName](input));
  if (error && !error.details) throw error;
  return {
    outcome: error?.details.reason ?? "success",
    httpStatus: error?.httpErrorCode.status ?? 200,
    writtenPaths,
  };
}

async function callUnderStatus(subscriptionStatus, operationName, { client, input }) {
  await backend.setSubscriptionStatus(client.businessId ?? fixture.businessId, subscriptionStatus);
  try {
    return await callOperation(client, operationName, input);
  } finally {
    await backend.setSubscriptionStatus(fixture.businessId, "active");
  }
}

test("the table lists every operation once", () => {
  const listedNames = ACCESS_TABLE.map(({ operationName }) => operationName);

  expect(listedNames.sort()).toEqual(Object.keys(operationContracts).sort());
});

test("the table of foreign records lists every operation that takes a record's id", () => {
  const isRecordId = (name) => /Ids?$/.test(name) && !["businessId", "groupId"].includes(name);
  const operationNames = Object.keys(operationContracts).filter((operationName) => {
    const { shape } = operationContracts[operationName].schema;
    return shape.businessId && Object.keys(shape).some(isRecordId);
  });

  expect(Object.keys(FOREIGN_RECORD_OUTCOMES)).toEqual(expect.arrayContaining(operationNames));
});

test("the write observer sees a transaction's writes", async () => {
  const { writtenPaths } = await callOperation(fixture.owner, "createCustomer", { name: "Dana" });

  expect(writtenPaths).toContain(`businesses/${fixture.businessId}/totals/summary`);
});

describe.each(ACCESS_TABLE)("$operationName", ({ operationName, access, requiresSubscription }) => {
  const prepareSample = () => operationSamples[operationName](fixture);
  // Refusals leave this sample unused, and the last test of the block shows that it was valid.
  let sample;
  const callWithSample = (client) => callOperation(client, operationName, sample.input);

  beforeAll(async () => {
    sample = await prepareSample();
  });

  test("refuses a signed-out user", async () => {
    const client = backend.createClient({ businessId: fixture.businessId });

    expect(await callWithSample(client)).toEqual({
      outcome: "signed_out",
      httpStatus: 401,
      writtenPaths: [],
    });
  });

  if (access === "signedIn") {
    test.each(OUTSIDER_NAMES)("needs no membership from %s", async (outsiderName) => {
      const { input } = await prepareSample();
      const client = await outsiderFactories[outsiderName]();

      const { outcome } = await callOperation(client, operationName, input);

      expect(outcome).toBe(OUTSIDER_REFUSALS[operationName]?.[outsiderName] ?? "success");
    });
  } else {
    test.each([...OUTSIDER_NAMES, "otherOwner"])("refuses %s", async (outsiderName) => {
      expect(await callWithSample(outsiders[outsiderName])).toEqual(FORBIDDEN);
    });
  }

  if (access === "owner" || PERMISSION_NAMES.includes(access)) {
    test(`refuses a pro who lacks only "${access}"`, async () => {
      expect(await callWithSample(prosWithout[access])).toEqual(FORBIDDEN);
    });
  }

  if (operationName in FOREIGN_RECORD_OUTCOMES) {
    test("writes nothing for another business's records", async () => {
      const { outcome, writtenPaths } = await callWithSample(otherFixture.owner);

      expect(outcome).toBe(FOREIGN_RECORD_OUTCOMES[operationName]);
      expect(writtenPaths.filter((path) => !path.startsWith("idempotencyRecords/"))).toEqual([]);
    });
  }

  if (requiresSubscription) {
    test.each(INACTIVE_STATUSES)("refuses under subscriptionStatus=%s", async (status) => {
      expect(await callUnderStatus(status, operationName, sample)).toMatchObject({
        outcome: "subscription_inactive",
        writtenPaths: [],
      });
    });
  }

  test.each(requiresSubscription ? ["trialing"] : INACTIVE_STATUSES)(
    "succeeds under subscriptionStatus=%s",
    async (status) => {
      const { outcome } = await callUnderStatus(status, operationName, await prepareSample());

      expect(outcome).toBe("success");
    },
  );

  test(`succeeds for a caller who has only "${access}"`, async () => {
    const client = PERMISSION_NAMES.includes(access) ? prosWithOnly[access] : sample.client;

    expect(await callWithSample(client)).toMatchObject({ outcome: "success" });
  });
});
