import { createCustomer } from "./createCustomer.js";

export const customerHandlers = { createCustomer };
