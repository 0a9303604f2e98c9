import { jest } from "@jest/globals";
import { createUniqueEmail } from "../../support/fixtures.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { inviteContact } from "../../support/team.js";

const backend = setUpBackend();
const { mailer, smsSender, services } = backend;

afterEach(() => jest.restoreAllMocks());

test("emails the invitee the contact to sign in with", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();

  await inviteContact(owner, "Sam@Example.com");

  expect(mailer.sentMessages).toEqual([
    expect.objectContaining({
      to: "sam@example.com",
      subject: "Olivia Grant invited you to join Cedar Plumbing on Sentby",
      text: expect.stringContaining("sign in with sam@example.com within 7 days"),
    }),
  ]);
});

test("texts an invitation to a phone number", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();

  await inviteContact(owner, "503 555 0171");

  expect(smsSender.sentMessages).toEqual([
    { to: "+15035550171", body: expect.stringContaining("sign in with (503) 555-0171") },
  ]);
});

test("keeps markup in the business's name as text", async () => {
  const { owner } = await backend.createEmptyBusinessFixture({ name: "<b>Bold</b> Pipes" });

  await inviteContact(owner, createUniqueEmail());

  expect(mailer.sentMessages[0].html).toContain("&lt;b&gt;Bold&lt;/b&gt; Pipes");
});

test("sends one message when a call is repeated with its idempotency key", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  const input = { contact: createUniqueEmail(), permissions: {} };
  await owner.inviteMember(input, { idempotencyKey: "key" });

  await owner.inviteMember(input, { idempotencyKey: "key" });

  expect(mailer.sentMessages).toHaveLength(1);
});

test("keeps the invitation and marks its message as failed when SMTP is down", async () => {
  const { owner, getRecord } = await backend.createEmptyBusinessFixture();
  mailer.sendError = new Error("SMTP is down");

  const { membershipId } = await inviteContact(owner, createUniqueEmail());

  expect(await getRecord("memberships", membershipId)).toMatchObject({
    status: "invited",
    deliveryStatus: "failed",
  });
});

test("marks a failed message as sent after a resend", async () => {
  const { owner, getRecord } = await backend.createEmptyBusinessFixture();
  mailer.sendError = new Error("SMTP is down");
  const { membershipId } = await inviteContact(owner, createUniqueEmail());
  mailer.sendError = null;

  await owner.resendInvitation({ membershipId });

  expect((await getRecord("memberships", membershipId)).deliveryStatus).toBe("sent");
});

test("marks a send that never finishes as failed", async () => {
  const { owner, listRecords } = await backend.createEmptyBusinessFixture();
  await new Promise((resolve) => {
    jest.spyOn(mailer, "send").mockImplementation(() => new Promise(() => resolve()));
    inviteContact(owner, createUniqueEmail());
  });
  backend.clock.advance({ minutes: 3 });

  await backend.runScheduledJobs();

  expect(await listRecords("memberships")).toContainEqual(
    expect.objectContaining({ status: "invited", deliveryStatus: "failed" }),
  );
});

test("does not mark a new invitation as failed when a revoked one's send fails late", async () => {
  const { owner, listRecords, getRecord } = await backend.createEmptyBusinessFixture();
  const contact = createUniqueEmail();
  jest.spyOn(mailer, "send").mockImplementationOnce(async () => {
    const invitation = (await listRecords("memberships")).find(({ userId }) => userId === null);
    await owner.revokeInvitation({ membershipId: invitation.id });
    backend.clock.advance({ minutes: 1 });
    await inviteContact(owner, contact);
    throw new Error("SMTP timeout");
  });

  const { membershipId } = await inviteContact(owner, contact);

  expect((await getRecord("memberships", membershipId)).deliveryStatus).toBe("sent");
});

test("returns a draft for the user's own phone when there is no SmsSender", async () => {
  const { owner } = await backend.createEmptyBusinessFixture();
  jest.replaceProperty(services, "smsSender", null);

  const { textDraft } = await inviteContact(owner, "503 555 0171");

  expect(textDraft).toEqual({
    phone: "+15035550171",
    body: expect.stringContaining("invited you to join Cedar Plumbing"),
  });
});
