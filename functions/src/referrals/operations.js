import { addReferralAnswer, preloadAnswerRecords } from "./addReferralAnswer.js";
import { addThankYouNote } from "./addThankYouNote.js";
import { matchReferralAnswer, unmatchReferralAnswer } from "./matchReferralAnswer.js";

export const referralHandlers = {
  addReferralAnswer,
  matchReferralAnswer,
  unmatchReferralAnswer,
  addThankYouNote,
};

export const referralPreloaders = {
  addReferralAnswer: preloadAnswerRecords,
  matchReferralAnswer: preloadAnswerRecords,
  unmatchReferralAnswer: preloadAnswerRecords,
};
