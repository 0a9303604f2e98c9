import { logger } from "firebase-functions";
import { isRefusal } from "../core/refusals.js";
import { renderMessagePage, renderPage } from "./renderPage.js";

const BAD_REQUEST_PAGE = {
  icon: "alert-circle-outline",
  title: "That didn’t work",
  message: "Go back, check what you entered and try again.",
};

const PAGES_BY_STATUS = {
  404: {
    icon: "search-outline",
    title: "We can’t find that page",
    message: "Check that you have the whole link, or ask whoever sent it for a new one.",
  },
  413: {
    icon: "document-text-outline",
    title: "That’s too long to send",
    message: "Go back, shorten what you wrote and try again.",
  },
  429: { icon: "time-outline", title: "Please wait a little", message: "Try again in a while." },
  500: {
    icon: "cloud-offline-outline",
    tone: "error",
    title: "Something went wrong",
    message: "The problem is on our side. Try again in a minute.",
  },
  503: { icon: "time-outline", title: "Please wait a little", message: "Try again in a moment." },
};

/** Returns the HTTP status for `error`, and logs an error that the client did not cause. */
function resolveErrorStatus(request, error) {
  if (isRefusal(error)) return error.httpErrorCode.status;
  if (error.status >= 400 && error.status < 500) return error.status;
  // The route's pattern is logged in place of the URL, which may hold a token.
  logger.error(`Page failed: method=${request.method} route=${request.route?.path}`, error);
  return 500;
}

function renderStatusPage(response, status, overrides) {
  const page = PAGES_BY_STATUS[status] ?? BAD_REQUEST_PAGE;
  response.set("Cache-Control", "no-store");
  renderMessagePage(response, { status, tone: "warning", ...page, ...overrides });
}

export function handleNotFound(request, response) {
  renderStatusPage(response, 404);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const status = resolveErrorStatus(request, error);
  renderStatusPage(response, status, isRefusal(error) ? { message: error.message } : {});
}

/** Sends a form page again after `error`, with the submitted values and the error's message. */
export function renderRefusedForm(response, templateName, data, error) {
  const request = response.req;
  const formError = isRefusal(error)
    ? { message: error.message, fieldName: error.details.fieldName }
    : { message: "We couldn’t save that. Please try again." };
  renderPage(response, templateName, {
    ...data,
    status: resolveErrorStatus(request, error),
    form: { values: request.body, error: formError },
  });
}
