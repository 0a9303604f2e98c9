import { z } from "zod";
import { createRequiredTextSchema, idSchema, imageBase64Schema } from "../fields.js";

export const RECENT_SCREEN_COUNT = 5;
export const MAX_REPORT_TEXT_LENGTH = 2000;

export const reportTextSchema = createRequiredTextSchema({
  maxLength: MAX_REPORT_TEXT_LENGTH,
  requiredMessage: "Tell us what went wrong.",
  isMultiline: true,
});

export const problemReportContracts = {
  submitProblemReport: {
    access: "signedIn",
    schema: z.object({
      reportId: idSchema,
      text: reportTextSchema,
      screenshotBase64: imageBase64Schema.nullish(),
      recentScreens: z.array(z.string().regex(/^\w{1,60}$/)).max(RECENT_SCREEN_COUNT),
      appVersion: z.string().regex(/^[\w.+-]{1,40}$/),
      // Not `businessId`: a queued report must arrive even if its business was deleted meanwhile.
      activeBusinessId: idSchema.nullish(),
    }),
  },
};
