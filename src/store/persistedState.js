import { z } from "zod";

/** Raise this, and convert older states in `restoreState`, when a persisted shape changes. */
export const PERSISTED_STATE_VERSION = 1;

const savedDataSchema = z
  .object({
    documents: z.record(z.string(), z.looseObject({ id: z.string() }).nullable()),
    documentSavedAts: z.record(z.string(), z.number()),
    lists: z.record(
      z.string(),
      z.object({ paths: z.array(z.string()), hasMore: z.boolean(), savedAt: z.number() }),
    ),
    results: z.record(z.string(), z.object({ data: z.unknown(), savedAt: z.number() })),
  })
  .refine(({ lists, documents }) =>
    Object.values(lists).every(({ paths }) => paths.every((path) => path in documents)),
  );

const schemasBySliceName = {
  session: z.object({
    userId: z.string().nullable(),
    account: z.object({ businessId: z.string().nullable() }).nullable(),
  }),
  preferences: z.object({ appearance: z.enum(["system", "light", "dark"]) }),
  reportQueue: z.array(z.looseObject({ reportId: z.string(), text: z.string() })),
  savedData: savedDataSchema,
};

export const PERSISTED_SLICE_NAMES = Object.keys(schemasBySliceName);

/** Returns the valid slices of `storedState`. A corrupt slice starts from its initial state. */
export async function restoreState(storedState) {
  if (storedState?._persist?.version !== PERSISTED_STATE_VERSION) return undefined;
  const restoredState = { _persist: storedState._persist };
  for (const [sliceName, schema] of Object.entries(schemasBySliceName)) {
    const { success, data } = schema.safeParse(storedState[sliceName]);
    if (success) restoredState[sliceName] = data;
  }
  return restoredState;
}
