import { parseEmail, parsePhone } from "../core/input.js";
import { createCustomerRecord } from "./customerRecords.js";

export function createCustomer(scope) {
  const { input, business } = scope;
  const customer = createCustomerRecord(scope, {
    name: input.name,
    phone: parsePhone(input.phone, business.countryCode),
    email: parseEmail(input.email),
  });
  return { customerId: customer.id };
}
