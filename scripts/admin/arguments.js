import { Argument, InvalidArgumentError, Option } from "commander";
import { idSchema } from "sentby-functions/contracts/fields.js";
import { z } from "zod";

const DEFAULT_LIMIT = 50;

function createParser(schema, message) {
  return (text) => {
    const { success, data } = schema.safeParse(text);
    if (!success) throw new InvalidArgumentError(message);
    return data;
  };
}

export const parseNumber = createParser(
  z.string().trim().min(1).pipe(z.coerce.number()),
  "Expected a number.",
);

export function createIdArgument(name) {
  return new Argument(`<${name}>`).argParser(createParser(idSchema, "Expected a document id."));
}

export function createLimitOption() {
  const schema = z.coerce.number().int().min(1).max(1000);
  return new Option("--limit <count>", "the most entries to print")
    .default(DEFAULT_LIMIT)
    .argParser(createParser(schema, "Expected an integer from 1 to 1000."));
}
