import { getFirstName } from "sentby-functions/contracts/names.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import Badge from "../../../components/primitives/Badge";
import IconTile from "../../../components/primitives/IconTile";
import Spinner from "../../../components/primitives/Spinner";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import QrLayout from "./QrLayout";

const WAITING_BADGE = { icon: "time-outline", tone: "onGradient", label: "Waiting for a scan" };
const SCANNED_BADGE = { icon: "checkmark-circle", tone: "success", label: "Scanned" };

/** The code that the customer scans, or why there is no `url` yet. */
export default function QrCodeView({ customerName, url, isScanned, operation }) {
  useAnnouncement(isScanned ? SCANNED_BADGE.label : null);

  if (!url && (operation.blocker || operation.error)) {
    return (
      <QrLayout
        title="No code yet"
        message="Each code is made fresh, for one review."
        placeholder={<IconTile round icon="qr-code-outline" tone="neutral" size={128} />}
      >
        <OperationNotice operation={operation} />
      </QrLayout>
    );
  }
  return (
    <QrLayout
      title={customerName ? `How did we do, ${getFirstName(customerName)}?` : "How did we do?"}
      message="Point your camera here. No app needed."
      url={url}
      placeholder={<Spinner size="large" label="Creating the code" />}
    >
      {url ? (
        <Stack align="center">
          <Badge large {...(isScanned ? SCANNED_BADGE : WAITING_BADGE)} />
          <Text variant="caption" tone="onGradient" align="center">
            {isScanned
              ? "You can close this. They can finish on their own."
              : "This code works for one review."}
          </Text>
        </Stack>
      ) : null}
    </QrLayout>
  );
}
