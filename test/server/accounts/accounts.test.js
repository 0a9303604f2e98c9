import { createPermissions } from "sentby-functions/contracts/access.js";
import { BUSINESS_INPUT } from "../../support/fixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { clock, createEmptyBusinessFixture, createUser } = backend;

const permissions = createPermissions(["requestReviews"]);

describe("createBusiness", () => {
  test("stores a normalized phone number and no subscription", async () => {
    const user = await createUser();

    const { businessId } = await user.createBusiness({
      ...BUSINESS_INPUT,
      subscriptionStatus: "active",
    });

    expect(await backend.getDocument(`businesses/${businessId}`)).toMatchObject({
      phone: "+15035550100",
      subscriptionStatus: "none",
    });
  });

  test.each([
    ["name", " "],
    ["category", "astronaut"],
    ["phone", "555"],
    ["timeZone", "Mars/Olympus"],
    ["logoBase64", "bm90IGEgSlBFRw=="],
  ])("rejects %s=%j", async (fieldName, value) => {
    const user = await createUser();

    const resultPromise = user.createBusiness({ ...BUSINESS_INPUT, [fieldName]: value });

    await expect(resultPromise).rejects.toMatchObject({ details: { fieldName } });
  });
});

describe("listAccounts", () => {
  test("lists the user's businesses by name, with roles", async () => {
    const { businessId, addMember } = await createEmptyBusinessFixture();
    const pro = await addMember();
    await pro.createBusiness({ ...BUSINESS_INPUT, name: "Alder Roofing", category: "roofer" });

    const { businesses } = await pro.listAccounts();

    expect(businesses).toMatchObject([
      { name: "Alder Roofing", role: "owner", category: "roofer" },
      { businessId, name: "Cedar Plumbing", role: "pro", logoUrl: null },
    ]);
  });

  test("omits a business that removed the user", async () => {
    const { owner, addMember } = await createEmptyBusinessFixture();
    const pro = await addMember();
    await owner.removeMember({ membershipId: pro.userId });

    expect((await pro.listAccounts()).businesses).toEqual([]);
  });

  test("lists an invitation with the business and the inviter", async () => {
    const { businessId, owner } = await createEmptyBusinessFixture();
    const invitee = await createUser();
    await owner.inviteMember({ contact: invitee.contact.toUpperCase(), permissions });

    const { invitations } = await invitee.listAccounts();

    expect(invitations).toMatchObject([
      { businessId, name: "Cedar Plumbing", invitedByName: "Olivia Grant" },
    ]);
  });

  test("omits an expired invitation before the scheduled job has run", async () => {
    const { owner } = await createEmptyBusinessFixture();
    const invitee = await createUser();
    await owner.inviteMember({ contact: invitee.contact, permissions });
    clock.advance({ days: 7 });

    expect((await invitee.listAccounts()).invitations).toEqual([]);
  });

  test("omits an invitation to another contact", async () => {
    const { owner } = await createEmptyBusinessFixture();
    const stranger = await createUser();
    await owner.inviteMember({ contact: "503-555-0188", permissions });

    expect((await stranger.listAccounts()).invitations).toEqual([]);
  });
});

describe("setDisplayName", () => {
  test("stores the cleaned name on the user", async () => {
    const user = await createUser();

    await user.setDisplayName({ displayName: "  Pat\n Lee " });

    const { displayName } = await backend.getDocument(`users/${user.userId}`);
    expect(displayName).toBe("Pat Lee");
  });

  test("updates the copy in the user's membership", async () => {
    const { owner, getRecord } = await createEmptyBusinessFixture();

    await owner.setDisplayName({ displayName: "Olivia Chen" });

    const { displayName } = await getRecord("memberships", owner.userId);
    expect(displayName).toBe("Olivia Chen");
  });
});
