import { createBusinessInputSchema, idSchema } from "../fields.js";
import { redemptionCodeSchema } from "../redemptionCodes.js";

const decisionContract = {
  access: "confirmDeals",
  schema: createBusinessInputSchema({ redemptionId: idSchema }),
};

export const redemptionContracts = {
  findRedemption: {
    access: "confirmDeals",
    mode: "query",
    schema: createBusinessInputSchema({ code: redemptionCodeSchema }),
  },
  confirmRedemption: decisionContract,
  declineRedemption: decisionContract,
};
