import {
  createBusinessInputSchema,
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
};
