import { randomInt } from "node:crypto";
import { createUniqueEmail } from "../fixtures.js";

export function createUniquePhone() {
  return `+1503${randomInt(2_000_000, 10_000_000)}`;
}

export function createCustomerInput(name = "Maria Okafor") {
  return { name, phone: createUniquePhone(), email: createUniqueEmail() };
}

export async function createCustomerId({ owner }, name) {
  return (await owner.createCustomer(createCustomerInput(name))).customerId;
}

/** Returns the client of a new user who is not on the fixture's team. */
export async function createConsumer({ createUser, businessId }) {
  return (await createUser({ displayName: "Priya Nair" })).withBusiness(businessId);
}
