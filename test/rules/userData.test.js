import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { DEFAULT_NOTIFICATION_SETTINGS } from "sentby-functions/contracts/notificationSettings.js";
import { isAllowed, setUpRules } from "./setUpRules.js";

const OTHER_CALLERS = [
  ["a signed-out user", null],
  ["a stranger", "stranger"],
  ["the owner of the user's business", "owner"],
];

const getFirestore = setUpRules({
  "users/pat": {
    displayName: "Pat Morgan",
    email: "pat@example.com",
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
  },
  "users/pat/notifications/first": { title: "New deal" },
  "businesses/cedar/memberships/pat": { role: "pro", status: "active" },
  "businesses/cedar/memberships/owner": { role: "owner", status: "active" },
});

const getUserReference = (callerId) => doc(getFirestore(callerId), "users/pat");
const getInbox = (callerId) => collection(getFirestore(callerId), "users/pat/notifications");

describe("a user document", () => {
  test("is readable by its user", async () => {
    expect(await isAllowed(getDoc(getUserReference("pat")))).toBe(true);
  });

  test.each(OTHER_CALLERS)("is not readable by %s", async (_, callerId) => {
    expect(await isAllowed(getDoc(getUserReference(callerId)))).toBe(false);
  });

  test.each(OTHER_CALLERS)("is not writable by %s", async (_, callerId) => {
    const writePromise = updateDoc(getUserReference(callerId), { displayName: "Other" });

    expect(await isAllowed(writePromise)).toBe(false);
  });

  test.each([
    { displayName: "Zoë O’Neil" },
    { "notificationSettings.deal": false },
    { "notificationSettings.mutedBusinessIds": ["cedar"] },
  ])("accepts its user's change %j", async (changes) => {
    expect(await isAllowed(updateDoc(getUserReference("pat"), changes))).toBe(true);
  });

  test.each([
    ["a contact", { email: "someone@example.com" }],
    ["an unlisted field", { role: "owner" }],
    ["a name of 81 characters", { displayName: "x".repeat(81) }],
    ["a name with a line break", { displayName: "Pat\nMorgan" }],
    ["a setting of the wrong type", { "notificationSettings.deal": "yes" }],
    ["an unknown setting", { "notificationSettings.other": true }],
  ])("refuses %s from its user", async (_, changes) => {
    expect(await isAllowed(updateDoc(getUserReference("pat"), changes))).toBe(false);
  });

  test("cannot be deleted by its user", async () => {
    expect(await isAllowed(deleteDoc(getUserReference("pat")))).toBe(false);
  });

  test("cannot be created by a client", async () => {
    const reference = doc(getFirestore("stranger"), "users/stranger");

    expect(await isAllowed(setDoc(reference, { displayName: "Sam" }))).toBe(false);
  });

  test("cannot be listed", async () => {
    expect(await isAllowed(getDocs(collection(getFirestore("pat"), "users")))).toBe(false);
  });
});

describe("a notification inbox", () => {
  test("is readable by its user", async () => {
    expect(await isAllowed(getDocs(getInbox("pat")))).toBe(true);
  });

  test.each(OTHER_CALLERS)("is not readable by %s", async (_, callerId) => {
    expect(await isAllowed(getDocs(getInbox(callerId)))).toBe(false);
  });

  test.each([["its user", "pat"], ...OTHER_CALLERS])(
    "is not writable by %s",
    async (_, callerId) => {
      expect(await isAllowed(setDoc(doc(getInbox(callerId)), { title: "Forged" }))).toBe(false);
    },
  );
});
