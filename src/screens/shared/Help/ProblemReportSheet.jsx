import { useState } from "react";
import { useDispatch, useStore } from "react-redux";
import {
  MAX_REPORT_TEXT_LENGTH,
  reportTextSchema,
} from "sentby-functions/contracts/operations/problemReports.js";
import { z } from "zod";
import Form from "../../../components/composites/Form";
import FormSubmitButton from "../../../components/composites/FormSubmitButton";
import FormTextField from "../../../components/composites/FormTextField";
import Sheet from "../../../components/composites/Sheet";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDeviceAction } from "../../../store/hooks/useDeviceAction";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { queueProblemReport } from "../../../store/reportQueueThunks";
import { useOperationForm } from "../../../utils/useOperationForm";
import ReportAttachments from "./ReportAttachments";
import SupportAddress from "./SupportAddress";

const formSchema = z.object({ text: reportTextSchema });

function getDelayMessage({ isSignedIn, isOnline }) {
  if (!isSignedIn) return "We’ll send your report after you sign in.";
  return isOnline ? null : "We’ll send your report when you’re back online.";
}

export default function ProblemReportSheet({ screenshotBase64, onClose }) {
  const dispatch = useDispatch();
  const { persistor } = useStore();
  const { isSignedIn } = useAccount();
  const isOnline = useIsOnline();
  const [isScreenshotIncluded, setIsScreenshotIncluded] = useState(true);
  const attachedBase64 = isScreenshotIncluded ? screenshotBase64 : null;
  const delayMessage = getDelayMessage({ isSignedIn, isOnline });

  // Queueing needs no connection, which makes a report the one write that works offline.
  const operation = useDeviceAction(async ({ text }) => {
    await dispatch(queueProblemReport({ text, screenshotBase64: attachedBase64 }));
    await persistor.flush();
  });
  const form = useOperationForm({
    operation,
    schema: formSchema,
    defaultValues: { text: "" },
    successMessage: `Thank you. ${delayMessage ?? "Your report is on its way."}`,
    onSuccess: onClose,
  });

  return (
    <Sheet
      visible
      title="Report a problem"
      onClose={onClose}
      footer={<FormSubmitButton form={form} label="Send report" />}
    >
      <Form form={form}>
        <FormTextField
          name="text"
          label="What went wrong?"
          placeholder="What were you doing, and what did you expect?"
          multiline
          maxLength={MAX_REPORT_TEXT_LENGTH}
        />
        <ReportAttachments
          screenshotBase64={attachedBase64}
          onRemoveScreenshot={() => setIsScreenshotIncluded(false)}
        />
        {delayMessage ? <Notice message={delayMessage} /> : null}
        {isSignedIn ? null : <SupportAddress />}
      </Form>
    </Sheet>
  );
}
