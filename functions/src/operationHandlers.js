import { businessHandlers } from "./businesses/operations.js";
import { customerHandlers } from "./customers/operations.js";

/** Maps each name in `operationContracts` to its handler. */
export const operationHandlers = {
  ...businessHandlers,
  ...customerHandlers,
};
