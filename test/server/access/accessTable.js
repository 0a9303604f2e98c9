// The expected access of every operation, stated independently of the contracts.

const OPERATION_NAMES_BY_ACCESS = {
  signedIn: [
    "acceptInvitation",
    "addContact",
    "answerReferralQuestion",
    "createBusiness",
    "declineInvitation",
    "deleteAccount",
    "followBusiness",
    "followGroup",
    "leaveReview",
    "listAccounts",
    "listFollowedBusinesses",
    "listFollowedGroups",
    "listGroupBusinesses",
    "listSoleOwnedBusinesses",
    "requestContactCode",
    "requestRedemption",
    "saveDeal",
    "searchGroups",
    "setDisplayName",
    "submitProblemReport",
    "unfollowBusiness",
    "unfollowGroup",
  ],
  member: ["leaveBusiness"],
  requestReviews: [
    "acceptLead",
    "addReferralAnswer",
    "addThankYouNote",
    "cancelReviewRequest",
    "createCustomer",
    "dismissLead",
    "importCustomers",
    "matchReferralAnswer",
    "reportOwnPhoneSend",
    "sendBulkReviewRequests",
    "sendReviewRequest",
    "unmatchReferralAnswer",
    "updateCustomer",
  ],
  approveReviews: [
    "approveReviewText",
    "deleteReviewReply",
    "hideReviewText",
    "reportReview",
    "saveReviewReply",
  ],
  publish: [
    "createContent",
    "createContentDraft",
    "deleteContent",
    "publishContent",
    "updateContent",
    "updateContentDraft",
  ],
  confirmDeals: ["confirmRedemption", "declineRedemption", "findRedemption"],
  manageTeam: [
    "inviteMember",
    "removeMember",
    "resendInvitation",
    "revokeInvitation",
    "setMemberListed",
    "setMemberPermission",
  ],
  owner: [
    "deleteBusiness",
    "eraseCustomer",
    "exportRecords",
    "leaveGroup",
    "makeOwner",
    "mergeCustomers",
    "requestToJoinGroup",
    "setOpeningHours",
    "skipSetupStep",
    "updateBusinessProfile",
    "updateRequestMessage",
  ],
};

/** Publishing, sending requests and inviting. */
const SUBSCRIPTION_OPERATION_NAMES = [
  "createContent",
  "inviteMember",
  "publishContent",
  "resendInvitation",
  "sendBulkReviewRequests",
  "sendReviewRequest",
  "updateContent",
];

export const ACCESS_TABLE = Object.entries(OPERATION_NAMES_BY_ACCESS).flatMap(([access, names]) =>
  names.map((operationName) => ({
    operationName,
    access,
    requiresSubscription: SUBSCRIPTION_OPERATION_NAMES.includes(operationName),
  })),
);

/** The refusal reasons of "signedIn" operations whose sample belongs to one particular user. */
export const OUTSIDER_REFUSALS = {
  acceptInvitation: { stranger: "not_found", removedMember: "not_found" },
  declineInvitation: { stranger: "not_found", removedMember: "not_found" },
  addContact: {
    stranger: "invalid_code",
    invitedMember: "invalid_code",
    removedMember: "invalid_code",
  },
};

const NOT_FOUND = "not_found";

/**
 * The outcome of each operation that names a record, when the record is another business's. An
 * operation that is safe to repeat treats an unknown record as done, and so reports "success".
 */
export const FOREIGN_RECORD_OUTCOMES = {
  acceptLead: NOT_FOUND,
  addReferralAnswer: NOT_FOUND,
  addThankYouNote: NOT_FOUND,
  approveReviewText: NOT_FOUND,
  cancelReviewRequest: NOT_FOUND,
  confirmRedemption: NOT_FOUND,
  declineRedemption: NOT_FOUND,
  deleteContent: "success",
  deleteReviewReply: NOT_FOUND,
  dismissLead: NOT_FOUND,
  eraseCustomer: NOT_FOUND,
  findRedemption: NOT_FOUND,
  hideReviewText: NOT_FOUND,
  leaveGroup: "success",
  makeOwner: NOT_FOUND,
  matchReferralAnswer: NOT_FOUND,
  mergeCustomers: NOT_FOUND,
  publishContent: NOT_FOUND,
  removeMember: NOT_FOUND,
  reportOwnPhoneSend: NOT_FOUND,
  reportReview: NOT_FOUND,
  requestRedemption: "deal_unavailable",
  resendInvitation: NOT_FOUND,
  revokeInvitation: NOT_FOUND,
  saveDeal: "deal_unavailable",
  saveReviewReply: NOT_FOUND,
  sendBulkReviewRequests: "success",
  sendReviewRequest: NOT_FOUND,
  setMemberListed: NOT_FOUND,
  setMemberPermission: NOT_FOUND,
  unmatchReferralAnswer: "success",
  updateContent: NOT_FOUND,
  updateContentDraft: NOT_FOUND,
  updateCustomer: NOT_FOUND,
};
