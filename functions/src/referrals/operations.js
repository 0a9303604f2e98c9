import { addReferralAnswer } from "./addReferralAnswer.js";
import { addThankYouNote } from "./addThankYouNote.js";
import { matchReferralAnswer, unmatchReferralAnswer } from "./matchReferralAnswer.js";

export const referralHandlers = {
  addReferralAnswer,
  matchReferralAnswer,
  unmatchReferralAnswer,
  addThankYouNote,
};
