import { z } from "zod";
import { createBusinessInputSchema, idSchema, instantSchema } from "../fields.js";

export const followerContracts = {
  followBusiness: { access: "signedIn", schema: createBusinessInputSchema() },
  unfollowBusiness: { access: "signedIn", schema: createBusinessInputSchema() },
  listFollowedBusinesses: {
    access: "signedIn",
    mode: "query",
    schema: z.object({
      cursor: z.object({ followedAt: instantSchema, businessId: idSchema }).nullish(),
    }),
  },
};
