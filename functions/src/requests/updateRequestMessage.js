import { DEFAULT_REQUEST_MESSAGE } from "../contracts/requestMessage.js";
import { updateBusiness } from "../core/businessScope.js";

/** A null `requestMessage` follows the default, also when the default changes. */
export function updateRequestMessage(scope) {
  const { message } = scope.input;
  updateBusiness(scope, { requestMessage: message === DEFAULT_REQUEST_MESSAGE ? null : message });
}
