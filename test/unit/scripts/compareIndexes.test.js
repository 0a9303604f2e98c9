import {
  addIndexes,
  findMissingIndexes,
  listRequiredIndexes,
} from "../../../scripts/indexes/compareIndexes.js";

const EMPTY_CONFIG = { indexes: [], fieldOverrides: [] };
const STATUS_FIELD = { fieldPath: "status", order: "ASCENDING" };
const CREATED_AT_FIELD = { fieldPath: "createdAt", order: "DESCENDING" };
const COMPOSITE_INDEX = {
  collectionGroup: "reviews",
  queryScope: "COLLECTION",
  fields: [STATUS_FIELD, CREATED_AT_FIELD],
};
const GROUP_INDEX = {
  collectionGroup: "reviews",
  queryScope: "COLLECTION_GROUP",
  fields: [STATUS_FIELD],
};

function createUsageReport({ collectionGroup, queryScope, fields }, nameOrder) {
  const index = {
    name: `projects/demo-test/databases/(default)/collectionGroups/${collectionGroup}/indexes/_`,
    queryScope,
    fields: [...fields, { fieldPath: "__name__", order: nameOrder }],
  };
  return { reports: [{ index, numQueries: "1" }] };
}

describe("listRequiredIndexes", () => {
  test("drops the implicit __name__ field", () => {
    expect(listRequiredIndexes([createUsageReport(COMPOSITE_INDEX, "DESCENDING")])).toEqual([
      COMPOSITE_INDEX,
    ]);
  });

  test("keeps a __name__ field whose direction differs from the last field's", () => {
    const [index] = listRequiredIndexes([createUsageReport(COMPOSITE_INDEX, "ASCENDING")]);

    expect(index.fields.at(-1)).toEqual({ fieldPath: "__name__", order: "ASCENDING" });
  });

  test("lists an index once when several projects report it", () => {
    const usageReport = createUsageReport(COMPOSITE_INDEX, "DESCENDING");

    expect(listRequiredIndexes([usageReport, usageReport])).toHaveLength(1);
  });

  test("accepts the empty report of a project without queries", () => {
    expect(listRequiredIndexes([{}])).toEqual([]);
  });
});

describe("findMissingIndexes", () => {
  test("accepts a declared composite index", () => {
    const indexConfig = { ...EMPTY_CONFIG, indexes: [COMPOSITE_INDEX] };

    expect(findMissingIndexes(indexConfig, [COMPOSITE_INDEX])).toEqual([]);
  });

  test.each([
    ["collection", { collectionGroup: "customers" }],
    ["query scope", { queryScope: "COLLECTION_GROUP" }],
    ["direction", { fields: [STATUS_FIELD, { ...CREATED_AT_FIELD, order: "ASCENDING" }] }],
  ])("reports an index that is declared with another %s", (_name, difference) => {
    const indexConfig = { ...EMPTY_CONFIG, indexes: [{ ...COMPOSITE_INDEX, ...difference }] };

    expect(findMissingIndexes(indexConfig, [COMPOSITE_INDEX])).toEqual([COMPOSITE_INDEX]);
  });

  test("accepts a single-field index that a field override declares", () => {
    const indexes = [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }];
    const fieldOverrides = [{ collectionGroup: "reviews", fieldPath: "status", indexes }];

    expect(findMissingIndexes({ indexes: [], fieldOverrides }, [GROUP_INDEX])).toEqual([]);
  });
});

describe("addIndexes", () => {
  test("adds a composite index to indexes", () => {
    expect(addIndexes(EMPTY_CONFIG, [COMPOSITE_INDEX])).toEqual({
      indexes: [COMPOSITE_INDEX],
      fieldOverrides: [],
    });
  });

  test("keeps the automatic indexes in a new field override", () => {
    const { fieldOverrides } = addIndexes(EMPTY_CONFIG, [GROUP_INDEX]);

    expect(fieldOverrides[0].indexes).toEqual([
      { order: "ASCENDING", queryScope: "COLLECTION" },
      { order: "DESCENDING", queryScope: "COLLECTION" },
      { arrayConfig: "CONTAINS", queryScope: "COLLECTION" },
      { order: "ASCENDING", queryScope: "COLLECTION_GROUP" },
    ]);
  });

  test("extends an existing field override", () => {
    const fieldOverride = {
      collectionGroup: "reviews",
      fieldPath: "status",
      ttl: true,
      indexes: [],
    };

    const { fieldOverrides } = addIndexes({ indexes: [], fieldOverrides: [fieldOverride] }, [
      GROUP_INDEX,
    ]);

    expect(fieldOverrides).toEqual([
      { ...fieldOverride, indexes: [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }] },
    ]);
  });
});
