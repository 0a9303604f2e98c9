import { useState } from "react";
import Sheet from "../../../components/composites/Sheet";
import Button from "../../../components/primitives/Button";
import Stack from "../../../components/primitives/Stack";
import HelpStep from "./HelpStep";
import ProblemReportSheet from "./ProblemReportSheet";
import SupportAddress from "./SupportAddress";
import { useScreenshot } from "./useScreenshot";

/** Mounted when (?) is pressed. It stays hidden until `screenRef` has been captured without it. */
export default function HelpSheet({ help, screenRef, onClose }) {
  const screenshot = useScreenshot(screenRef);
  const [isReporting, setIsReporting] = useState(false);

  if (screenshot.isCapturing) return null;
  if (isReporting) {
    return <ProblemReportSheet screenshotBase64={screenshot.base64} onClose={onClose} />;
  }
  return (
    <Sheet
      visible
      title={help.title}
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          label="Report a problem"
          icon="bug-outline"
          onPress={() => setIsReporting(true)}
        />
      }
    >
      <Stack>
        {help.steps.map((text, index) => (
          <HelpStep key={text} number={index + 1} text={text} />
        ))}
        <SupportAddress />
      </Stack>
    </Sheet>
  );
}
