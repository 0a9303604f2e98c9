// Not `zodResolver`: Metro resolves "@hookform/resolvers/zod" to CommonJS, which would bundle a
// second copy of react-hook-form.
import { toNestErrors } from "@hookform/resolvers";

/**
 * A react-hook-form resolver that validates `toInput(values)` and reports each field's first issue.
 * It returns the values as typed, because the server parses them.
 */
export function createFormResolver({ schema, toInput, businessId }) {
  // `execute` adds businessId, so a schema that requires it has to see it here too.
  const scope = schema.shape?.businessId ? { businessId } : {};
  return (values, _context, options) => {
    const { error } = schema.safeParse({ ...scope, ...toInput(values) });
    if (!error) return { values, errors: {} };
    const errorsByFieldName = {};
    for (const { path, code, message } of error.issues) {
      errorsByFieldName[path.join(".")] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByFieldName, options) };
  };
}
