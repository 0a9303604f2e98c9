import { createCustomer } from "./createCustomer.js";
import { eraseCustomer } from "./eraseCustomer.js";
import { mergeCustomers } from "./mergeCustomers.js";
import { updateCustomer } from "./updateCustomer.js";

export const customerHandlers = { createCustomer, updateCustomer, mergeCustomers, eraseCustomer };
