import { nanoid } from "@reduxjs/toolkit";
import { callOperation } from "./callFunction";
import { dequeueReport, enqueueReport } from "./reportQueueSlice";

function getScreenshotFileName(reportId) {
  return `problem-report-${reportId}.jpg`;
}

export function queueProblemReport({ text, screenshotBase64 }) {
  return async (dispatch, getState, services) => {
    const { session, routeHistory } = getState();
    const reportId = nanoid();
    if (screenshotBase64) {
      // The text matters more than the picture, so a full disk does not lose the report.
      await services.files
        .writeBase64(getScreenshotFileName(reportId), screenshotBase64)
        .catch(() => {});
    }
    dispatch(
      enqueueReport({
        reportId,
        text,
        recentScreens: routeHistory,
        appVersion: services.config.appVersion,
        activeBusinessId: session.account?.businessId ?? null,
      }),
    );
  };
}

export function discardProblemReport(reportId) {
  return (dispatch, getState, services) => {
    dispatch(dequeueReport(reportId));
    return services.files.deleteFile(getScreenshotFileName(reportId));
  };
}

/** Sends `report` and removes it from the queue. The server stores each `reportId` once. */
export function uploadProblemReport(report) {
  return async (dispatch, getState, services) => {
    // An unreadable screenshot must not block this report and those behind it.
    const screenshotBase64 = await services.files
      .readBase64(getScreenshotFileName(report.reportId))
      .catch(() => null);
    const submitReport = (input) => callOperation(services, "submitProblemReport", input);
    await submitReport({ ...report, screenshotBase64 }).catch((error) => {
      if (error.fieldName !== "screenshotBase64") throw error;
      return submitReport(report);
    });
    await dispatch(discardProblemReport(report.reportId));
  };
}
