import { z } from "zod";
import { createBusinessInputSchema } from "../fields.js";

export const setupStepContracts = {
  skipSetupStep: {
    access: "owner",
    schema: createBusinessInputSchema({ stepName: z.enum(["logo", "team"]) }),
  },
};
