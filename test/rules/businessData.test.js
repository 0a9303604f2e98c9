import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import {
  MEMBER_READABLE_COLLECTIONS,
  SERVER_ONLY_BUSINESS_COLLECTIONS,
  SERVER_ONLY_ROOT_COLLECTIONS,
  SERVER_ONLY_USER_COLLECTIONS,
} from "./collections.js";
import { isAllowed, setUpRules } from "./setUpRules.js";

const BUSINESS_PATH = "businesses/cedar";
const toBusinessPath = (collectionName) => `${BUSINESS_PATH}/${collectionName}`;
const READABLE_PATHS = MEMBER_READABLE_COLLECTIONS.map(toBusinessPath);
const SERVER_ONLY_PATHS = [
  ...SERVER_ONLY_BUSINESS_COLLECTIONS.map(toBusinessPath),
  ...SERVER_ONLY_ROOT_COLLECTIONS,
  ...SERVER_ONLY_USER_COLLECTIONS.map((collectionName) => `users/owner/${collectionName}`),
  "problemReports/record/screenshots",
];

const OUTSIDERS = [
  ["a signed-out user", null],
  ["a stranger", "stranger"],
  ["another business's owner", "otherOwner"],
  ["a removed member", "removedPro"],
];
const MEMBERS = [
  ["a pro", "pro"],
  ["the owner", "owner"],
];

const NO_ACCESS = { get: false, list: false, create: false, update: false, delete: false };
const READ_ACCESS = { ...NO_ACCESS, get: true, list: true };

const getFirestore = setUpRules({
  ...Object.fromEntries(
    [...READABLE_PATHS, ...SERVER_ONLY_PATHS].map((path) => [`${path}/record`, { userId: "pro" }]),
  ),
  [BUSINESS_PATH]: { name: "Cedar Plumbing", subscriptionStatus: "none" },
  [`${BUSINESS_PATH}/memberships/owner`]: { role: "owner", status: "active" },
  [`${BUSINESS_PATH}/memberships/pro`]: { role: "pro", status: "active" },
  [`${BUSINESS_PATH}/memberships/removedPro`]: { role: "pro", status: "removed" },
  "businesses/other/memberships/otherOwner": { role: "owner", status: "active" },
});

async function getAccess(userId, collectionPath, documentId = "record") {
  const firestore = getFirestore(userId);
  const reference = doc(firestore, collectionPath, documentId);
  return {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(collection(firestore, collectionPath))),
    create: await isAllowed(setDoc(doc(firestore, collectionPath, "created"), { userId })),
    update: await isAllowed(updateDoc(reference, { userId })),
    delete: await isAllowed(deleteDoc(reference)),
  };
}

describe.each(READABLE_PATHS)("%s", (path) => {
  test.each(MEMBERS)("is read-only for %s", async (_, userId) => {
    expect(await getAccess(userId, path)).toEqual(READ_ACCESS);
  });

  test.each(OUTSIDERS)("is closed to %s", async (_, userId) => {
    expect(await getAccess(userId, path)).toEqual(NO_ACCESS);
  });
});

describe.each(SERVER_ONLY_PATHS)("%s", (path) => {
  test.each([...MEMBERS, ...OUTSIDERS])("is closed to %s", async (_, userId) => {
    expect(await getAccess(userId, path)).toEqual(NO_ACCESS);
  });
});

describe("the business document", () => {
  test.each(MEMBERS)("can only be fetched by %s", async (_, userId) => {
    expect(await getAccess(userId, "businesses", "cedar")).toEqual({ ...NO_ACCESS, get: true });
  });

  test.each(OUTSIDERS)("is closed to %s", async (_, userId) => {
    expect(await getAccess(userId, "businesses", "cedar")).toEqual(NO_ACCESS);
  });

  test("does not let the owner activate the subscription", async () => {
    const reference = doc(getFirestore("owner"), BUSINESS_PATH);

    expect(await isAllowed(updateDoc(reference, { subscriptionStatus: "active" }))).toBe(false);
  });
});

describe("a user's own membership", () => {
  const getOwnMembership = (userId) =>
    doc(getFirestore(userId), `${BUSINESS_PATH}/memberships/${userId}`);

  test("stays readable after removal", async () => {
    expect(await isAllowed(getDoc(getOwnMembership("removedPro")))).toBe(true);
  });

  test("cannot be promoted by a pro", async () => {
    expect(await isAllowed(updateDoc(getOwnMembership("pro"), { role: "owner" }))).toBe(false);
  });

  test("cannot be created by a stranger", async () => {
    const writePromise = setDoc(getOwnMembership("stranger"), { role: "owner", status: "active" });

    expect(await isAllowed(writePromise)).toBe(false);
  });
});

test("refuses a member's query across businesses", async () => {
  const customersOfAllBusinesses = collectionGroup(getFirestore("owner"), "customers");

  expect(await isAllowed(getDocs(customersOfAllBusinesses))).toBe(false);
});
