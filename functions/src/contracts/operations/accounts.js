import { z } from "zod";
import { personNameSchema } from "../fields.js";
import { codeRequestSchema, codeVerificationSchema } from "../oneTimeCodes.js";

export const accountContracts = {
  listAccounts: { access: "signedIn", mode: "query", schema: z.object({}) },
  setDisplayName: { access: "signedIn", schema: z.object({ displayName: personNameSchema }) },
  requestContactCode: { access: "signedIn", mode: "standalone", schema: codeRequestSchema },
  addContact: { access: "signedIn", mode: "standalone", schema: codeVerificationSchema },
};
