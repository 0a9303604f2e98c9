import { cancelReviewRequest } from "./cancelReviewRequest.js";
import { reportOwnPhoneSend } from "./reportOwnPhoneSend.js";
import { sendBulkReviewRequests } from "./sendBulkReviewRequests.js";
import { sendReviewRequest } from "./sendReviewRequest.js";
import { updateRequestMessage } from "./updateRequestMessage.js";

export const requestHandlers = {
  sendReviewRequest,
  sendBulkReviewRequests,
  reportOwnPhoneSend,
  cancelReviewRequest,
  updateRequestMessage,
};
