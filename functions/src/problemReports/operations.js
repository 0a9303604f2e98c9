import { getDocument } from "../core/documents.js";
import { consumeRateLimit, getRateLimitReference } from "../core/rateLimits.js";
import { sanitizeImage } from "../images/images.js";

const REPORT_RATE_LIMIT = { name: "problemReports", maxCount: 20, windowMinutes: 60 };

async function submitProblemReport(scope) {
  const { services, transaction, now, user, input } = scope;
  // The phone can resend a report long after an idempotency record would have expired.
  const reference = services.firestore.doc(`problemReports/${user.id}_${input.reportId}`);
  transaction.preload(getRateLimitReference(services, REPORT_RATE_LIMIT, user.id));
  if (await getDocument(scope, reference)) return;
  await consumeRateLimit(scope, REPORT_RATE_LIMIT, user.id);

  const screenshotReference = reference.collection("screenshots").doc("screenshot");
  if (input.screenshotBase64) {
    const bytes = await sanitizeImage(input.screenshotBase64, "screenshotBase64");
    transaction.create(screenshotReference, { bytes });
  }
  transaction.create(reference, {
    userId: user.id,
    businessId: input.activeBusinessId ?? null,
    text: input.text,
    // A document path, not a public address: only `npm run admin` reads screenshots.
    screenshotUrl: input.screenshotBase64 ? screenshotReference.path : null,
    recentScreens: input.recentScreens,
    appVersion: input.appVersion,
    createdAt: now,
  });
}

export const problemReportHandlers = { submitProblemReport };
