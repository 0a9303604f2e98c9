import { createBusinessInputSchema, createRequiredTextSchema, idSchema } from "../fields.js";
import { MAX_REFERRER_TEXT_LENGTH } from "../referrals.js";
import { reviewShape } from "../reviews.js";

function createConsumerContract(shape) {
  return { access: "signedIn", schema: createBusinessInputSchema(shape) };
}

export const consumerContracts = {
  leaveReview: createConsumerContract(reviewShape),
  answerReferralQuestion: createConsumerContract({
    referrerText: createRequiredTextSchema({
      maxLength: MAX_REFERRER_TEXT_LENGTH,
      requiredMessage: "Type who sent you.",
    }),
  }),
  saveDeal: createConsumerContract({ contentId: idSchema }),
  requestRedemption: createConsumerContract({ contentId: idSchema }),
};
