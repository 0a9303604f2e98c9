import { z } from "zod";
import { createFormResolver } from "../../src/utils/createFormResolver.js";

const schema = z.object({
  businessId: z.string(),
  name: z.string().trim().min(1, "Enter a name.").regex(/^\w/, "Start with a letter."),
  area: z.object({ radiusKm: z.number().positive("Choose a radius.") }),
});
const VALID_VALUES = { name: " Ana ", area: { radiusKm: 5 } };

function resolveValues(values, toInput = (typedValues) => typedValues) {
  return createFormResolver({ schema, toInput, businessId: "cedar" })(values, null, { fields: {} });
}

test("returns valid values as typed", () => {
  expect(resolveValues(VALID_VALUES)).toEqual({ values: VALID_VALUES, errors: {} });
});

test("reports a field's first issue", () => {
  const { errors } = resolveValues({ ...VALID_VALUES, name: "" });

  expect(errors.name.message).toBe("Enter a name.");
});

test("reports a nested field under its path", () => {
  const { errors } = resolveValues({ ...VALID_VALUES, area: { radiusKm: 0 } });

  expect(errors.area.radiusKm.message).toBe("Choose a radius.");
});

test("validates the result of toInput", () => {
  const { errors } = resolveValues(VALID_VALUES, (values) => ({ ...values, name: "" }));

  expect(Object.keys(errors)).toEqual(["name"]);
});
