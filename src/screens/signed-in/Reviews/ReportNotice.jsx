import { formatDay } from "sentby-functions/contracts/formatting.js";
import { REPORT_REASON_LABELS } from "sentby-functions/contracts/reviews.js";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";

export default function ReportNotice({ review }) {
  const { timeZone } = useAccount();
  if (review.reported) {
    const reasonText = REPORT_REASON_LABELS[review.reportReason].toLowerCase();
    return (
      <Notice
        tone="warning"
        icon="flag-outline"
        title={`Reported ${formatDay(review.reportedAt, timeZone)}: ${reasonText}`}
        message="It still counts until Sentby decides."
      />
    );
  }
  if (!review.reportDismissedAt) return null;
  return <Notice tone="neutral" message="Sentby looked into your report and kept this review." />;
}
