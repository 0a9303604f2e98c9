import {
  createBusinessInputSchema,
  idSchema,
  optionalContactTextSchema,
  personNameSchema,
} from "../fields.js";

const customerShape = {
  name: personNameSchema,
  phone: optionalContactTextSchema,
  email: optionalContactTextSchema,
};

export const customerContracts = {
  createCustomer: {
    access: "requestReviews",
    schema: createBusinessInputSchema(customerShape),
  },
  updateCustomer: {
    access: "requestReviews",
    mode: "standalone",
    schema: createBusinessInputSchema({ customerId: idSchema, ...customerShape }),
  },
  mergeCustomers: {
    access: "owner",
    mode: "bulk",
    schema: createBusinessInputSchema({
      sourceCustomerId: idSchema,
      targetCustomerId: idSchema,
    }).refine((input) => input.sourceCustomerId !== input.targetCustomerId, {
      path: ["sourceCustomerId"],
      message: "Choose two different customers.",
    }),
  },
  eraseCustomer: {
    access: "owner",
    mode: "bulk",
    schema: createBusinessInputSchema({ customerId: idSchema }),
  },
};
