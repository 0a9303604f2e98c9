// A field override replaces these automatic indexes, so a new override has to restate them.
const AUTOMATIC_FIELD_INDEXES = [
  { order: "ASCENDING", queryScope: "COLLECTION" },
  { order: "DESCENDING", queryScope: "COLLECTION" },
  { arrayConfig: "CONTAINS", queryScope: "COLLECTION" },
];

function getIndexKey({ collectionGroup, queryScope, fields }) {
  const fieldKeys = fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join(" ");
}

/** Firestore appends `__name__` in the direction of the last field, unless it is declared. */
function removeImplicitNameField(fields) {
  const [previousField, lastField] = fields.slice(-2);
  const isImplicit =
    lastField?.fieldPath === "__name__" && lastField.order === (previousField.order ?? "ASCENDING");
  return isImplicit ? fields.slice(0, -1) : fields;
}

/** Converts the emulator's `indexUsage` reports to distinct indexes, in the format of the index file. */
export function listRequiredIndexes(usageReports) {
  const indexes = usageReports
    .flatMap((usageReport) => usageReport.reports ?? [])
    .map(({ index }) => ({
      collectionGroup: index.name.match(/\/collectionGroups\/([^/]+)\//)[1],
      queryScope: index.queryScope,
      fields: removeImplicitNameField(index.fields),
    }));
  return [...new Map(indexes.map((index) => [getIndexKey(index), index])).values()];
}

function listDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
}

export function findMissingIndexes(indexConfig, requiredIndexes) {
  const declaredKeys = new Set(listDeclaredIndexes(indexConfig).map(getIndexKey));
  return requiredIndexes.filter((index) => !declaredKeys.has(getIndexKey(index)));
}

function addFieldOverride(fieldOverrides, { collectionGroup, queryScope, fields }) {
  const [{ fieldPath, ...mode }] = fields;
  let fieldOverride = fieldOverrides.find(
    (override) => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
  );
  if (!fieldOverride) {
    fieldOverride = { collectionGroup, fieldPath, indexes: [...AUTOMATIC_FIELD_INDEXES] };
    fieldOverrides.push(fieldOverride);
  }
  fieldOverride.indexes.push({ ...mode, queryScope });
}

/** Returns a copy of `indexConfig`, the content of firestore.indexes.json, with `newIndexes` added. */
export function addIndexes(indexConfig, newIndexes) {
  const { indexes, fieldOverrides } = structuredClone(indexConfig);
  for (const index of newIndexes) {
    if (index.fields.length > 1) {
      indexes.push(index);
    } else {
      addFieldOverride(fieldOverrides, index);
    }
  }
  indexes.sort((left, right) => getIndexKey(left).localeCompare(getIndexKey(right), "en"));
  return { indexes, fieldOverrides };
}
