import { createBusinessInputSchema, idSchema } from "../fields.js";

const decisionContract = {
  access: "requestReviews",
  schema: createBusinessInputSchema({ leadId: idSchema }),
};

export const leadContracts = { acceptLead: decisionContract, dismissLead: decisionContract };
