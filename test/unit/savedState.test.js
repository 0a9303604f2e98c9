import { PERSISTED_STATE_VERSION, restoreState } from "../../src/store/persistedState.js";
import { MAX_SAVED_CHARACTERS, pruneSavedData } from "../../src/store/pruneSavedData.js";

const REVIEW_PATH = "businesses/cedar/reviews/first";

// A state as format version 1 stores it. Every later release must restore it whole.
const VERSION_1_STATE = {
  _persist: { version: 1, rehydrated: true },
  session: { userId: "pat", account: { businessId: "cedar" } },
  preferences: { appearance: "dark" },
  reportQueue: [{ reportId: "a", text: "Slow", recentScreens: ["Home"], appVersion: "1.0.0" }],
  savedData: {
    documents: { "users/pat": { id: "pat" }, [REVIEW_PATH]: { id: "first", stars: 5 } },
    documentSavedAts: { "users/pat": 1 },
    lists: { reviews: { paths: [REVIEW_PATH], hasMore: false, savedAt: 2 } },
    results: { "listAccounts:{}": { data: { businesses: [] }, savedAt: 3 } },
  },
};

describe("restoreState", () => {
  test("restores a version 1 state whole", async () => {
    expect(await restoreState(VERSION_1_STATE)).toEqual(VERSION_1_STATE);
  });

  test("discards a corrupt slice and keeps the others", async () => {
    const restoredState = await restoreState({ ...VERSION_1_STATE, savedData: { lists: 7 } });

    expect(restoredState).toEqual({ ...VERSION_1_STATE, savedData: undefined });
  });

  test("discards saved data whose list refers to a missing document", async () => {
    const savedData = { ...VERSION_1_STATE.savedData, documents: {} };

    expect(await restoreState({ ...VERSION_1_STATE, savedData })).not.toHaveProperty("savedData");
  });

  test("discards a state that a later release wrote", async () => {
    const _persist = { version: PERSISTED_STATE_VERSION + 1 };

    expect(await restoreState({ ...VERSION_1_STATE, _persist })).toBeUndefined();
  });
});

describe("pruneSavedData", () => {
  /** Adds `listCount` lists of a tenth of the limit each; a higher index is saved later. */
  function addLargeLists(listCount) {
    const savedData = structuredClone(VERSION_1_STATE.savedData);
    for (let index = 0; index < listCount; index += 1) {
      const path = `businesses/cedar/content/${index}`;
      savedData.documents[path] = { id: `${index}`, body: "x".repeat(MAX_SAVED_CHARACTERS / 10) };
      savedData.lists[`list${index}`] = { paths: [path], hasMore: false, savedAt: 100 + index };
    }
    return savedData;
  }

  test("stays within the size limit", () => {
    const prunedData = pruneSavedData(addLargeLists(30));

    expect(JSON.stringify(prunedData).length).toBeLessThanOrEqual(MAX_SAVED_CHARACTERS);
  });

  test("drops the least recently synced lists first", () => {
    const { lists } = pruneSavedData(addLargeLists(30));

    expect(["list0" in lists, "list29" in lists]).toEqual([false, true]);
  });

  test("keeps the account's own documents however old they are", () => {
    const { documents } = pruneSavedData(addLargeLists(30));

    expect(documents["users/pat"]).toEqual({ id: "pat" });
  });

  test("drops a row that is no longer in any list", () => {
    const { documents } = pruneSavedData({ ...VERSION_1_STATE.savedData, lists: {} });

    expect(Object.keys(documents)).toEqual(["users/pat"]);
  });
});
