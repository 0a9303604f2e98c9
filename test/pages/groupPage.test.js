import { range } from "es-toolkit";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";
import { inviteContact, joinGroup } from "../support/team.js";

const backend = setUpBackend();
const { openPage } = setUpBrowser();

async function fetchPageText(path) {
  return (await fetch(backend.getPageUrl(path))).text();
}

/** Creates a group and its member business, which has a live deal. */
async function createGroupFixture(groupFields) {
  const fixture = await backend.createEmptyBusinessFixture();
  const groupId = await backend.addGroup(groupFields);
  await joinGroup(backend, fixture.owner, groupId);
  await fixture.owner.createContent({ type: "deal", title: "Free leak check", body: "This week" });
  return { ...fixture, groupId };
}

describe("the group's page", () => {
  test("lists a member business with its live content", async () => {
    const { groupId } = await createGroupFixture();

    const html = await fetchPageText(`/g/${groupId}`);

    expect(html).toMatch(/Cedar Plumbing.*Free leak check/s);
  });

  test("shows every business once across its pages", async () => {
    const groupId = await backend.addGroup();
    const expectedNames = range(9).map((index) => `Business ${index}`);
    for (const name of expectedNames) {
      const { owner } = await backend.createEmptyBusinessFixture({ name });
      await joinGroup(backend, owner, groupId);
    }
    const page = await openPage(backend.getPageUrl(`/g/${groupId}`));
    const readNames = () => page.getByRole("heading", { level: 3 }).allTextContents();

    const firstPageNames = await readNames();
    await page.getByRole("link", { name: "More businesses" }).click();
    await page.getByRole("link", { name: "Back to the first page" }).waitFor();

    expect([...firstPageNames, ...(await readNames())].sort()).toEqual(expectedNames);
  });

  test("keeps markup in the group's fields as text", async () => {
    const markup = "<script>alert(1)</script>";
    const fields = { name: markup, townName: markup, description: markup };
    const { groupId, businessId } = await createGroupFixture(fields);

    expect(await fetchPageText(`/g/${groupId}`)).not.toContain(markup);
    expect(await fetchPageText(`/b/${businessId}`)).not.toContain(markup);
  });

  test("responds with 404 for an unknown group", async () => {
    expect((await fetch(backend.getPageUrl("/g/unknown"))).status).toBe(404);
  });

  test("responds with 404 for a malformed cursor", async () => {
    const groupId = await backend.addGroup();

    expect((await fetch(backend.getPageUrl(`/g/${groupId}?from=a/b`))).status).toBe(404);
  });

  test.each(["light", "dark"])("has no accessibility violation in %s mode", async (colorScheme) => {
    const { groupId } = await createGroupFixture();

    const page = await openPage(backend.getPageUrl(`/g/${groupId}`), { colorScheme });

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});

describe("the business's page", () => {
  test("links to a group that the business is a member of", async () => {
    const { businessId, groupId } = await createGroupFixture();

    expect(await fetchPageText(`/b/${businessId}`)).toContain(`/g/${groupId}`);
  });

  test("leaves out a group that has not approved the request", async () => {
    const { owner, businessId } = await backend.createEmptyBusinessFixture();
    await owner.requestToJoinGroup({ groupId: await backend.addGroup() });

    expect(await fetchPageText(`/b/${businessId}`)).not.toContain("Eastside Chamber");
  });

  test("shows only the active members who are listed", async () => {
    const { owner, businessId, addMember } = await backend.createEmptyBusinessFixture();
    await addMember({ displayName: "Listed Member" });
    const unlistedMember = await addMember({ displayName: "Unlisted Member" });
    const removedMember = await addMember({ displayName: "Removed Member" });
    await owner.setMemberListed({ membershipId: unlistedMember.userId, listed: false });
    await owner.removeMember({ membershipId: removedMember.userId });
    await inviteContact(owner, "invitee@example.com");

    const page = await openPage(backend.getPageUrl(`/b/${businessId}`));

    const names = page.locator("section", { hasText: "Our team" }).locator("strong");
    expect(await names.allTextContents()).toEqual(["Olivia Grant", "Listed Member"]);
  });

  test("has no accessibility violation with members and groups", async () => {
    const { businessId } = await createGroupFixture();

    const page = await openPage(backend.getPageUrl(`/b/${businessId}`));

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
});
