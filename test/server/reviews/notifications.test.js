import { jest } from "@jest/globals";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { createEmptyBusinessFixture, mailer, pushService } = backend;

function turnOffSetting({ userId }, settingName) {
  const reference = backend.services.firestore.doc(`users/${userId}`);
  return reference.update({ [`notificationSettings.${settingName}`]: false });
}

const getNotifiedUserIds = () => pushService.sentMessages.map(({ userId }) => userId).sort();
const getEmailRecipients = () => mailer.sentMessages.map(({ to }) => to);

afterEach(() => jest.restoreAllMocks());

test("notifies exactly the members who can approve reviews", async () => {
  const { owner, addMember, addReview } = await createEmptyBusinessFixture();
  const approver = await addMember({ permissionNames: ["approveReviews"] });
  await addMember({ permissionNames: ["requestReviews", "publish"] });

  await addReview();

  expect(getNotifiedUserIds()).toEqual([owner.userId, approver.userId].sort());
});

test("does not notify a removed member", async () => {
  const { owner, addMember, addReview } = await createEmptyBusinessFixture();
  const approver = await addMember({ permissionNames: ["approveReviews"] });
  await owner.removeMember({ membershipId: approver.userId });

  await addReview();

  expect(getNotifiedUserIds()).toEqual([owner.userId]);
});

test("emails every owner and no pro", async () => {
  const { owner, addMember, addReview } = await createEmptyBusinessFixture();
  const secondOwner = await addMember({ role: "owner" });
  await addMember({ permissionNames: ["approveReviews"] });

  await addReview();

  expect(getEmailRecipients().sort()).toEqual([owner.contact, secondOwner.contact].sort());
});

test("sends only the email to an owner who turned off review notifications", async () => {
  const { owner, addReview } = await createEmptyBusinessFixture();
  await turnOffSetting(owner, "newReviewPush");

  await addReview();

  expect(getNotifiedUserIds()).toEqual([]);
  expect(getEmailRecipients()).toEqual([owner.contact]);
});

test("sends only the notification to an owner who turned off review emails", async () => {
  const { owner, addReview } = await createEmptyBusinessFixture();
  await turnOffSetting(owner, "newReviewEmail");

  await addReview();

  expect(getNotifiedUserIds()).toEqual([owner.userId]);
  expect(getEmailRecipients()).toEqual([]);
});

test("leaves the customer's name and text out of the stored notification", async () => {
  const { addReview } = await createEmptyBusinessFixture();

  await addReview({ customerName: "Dana Reyes", text: "Spotless kitchen." });

  expect(JSON.stringify(pushService.sentMessages[0])).not.toMatch(/Dana|Spotless/);
});

test("escapes the review's markup in the email", async () => {
  const { addReview } = await createEmptyBusinessFixture();

  await addReview({ customerName: "<b>Dana</b>", text: "<img src=x>" });

  expect(mailer.sentMessages[0].html).not.toMatch(/<b>|<img src=x/);
});

test("stores the review and notifies when SMTP is down", async () => {
  const { owner, addReview, listRecords } = await createEmptyBusinessFixture();
  mailer.sendError = new Error("connect ECONNREFUSED");

  await addReview();

  expect(await listRecords("reviews")).toHaveLength(1);
  expect(getNotifiedUserIds()).toEqual([owner.userId]);
});

test("stores the review and emails when the push service fails", async () => {
  const { owner, addReview, listRecords } = await createEmptyBusinessFixture();
  jest.spyOn(pushService, "send").mockRejectedValue(new Error("Push service is unavailable"));

  await addReview();

  expect(await listRecords("reviews")).toHaveLength(1);
  expect(getEmailRecipients()).toEqual([owner.contact]);
});
