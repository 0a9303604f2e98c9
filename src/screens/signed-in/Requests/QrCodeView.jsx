import { View } from "react-native";
import { getFirstName } from "sentby-functions/contracts/names.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import Badge from "../../../components/primitives/Badge";
import Icon from "../../../components/primitives/Icon";
import QrCode from "../../../components/primitives/QrCode";
import Spinner from "../../../components/primitives/Spinner";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

const MAX_CODE_SIZE = 420;
const CODE_WIDTH_RATIO = 0.8;
const CODE_HEIGHT_RATIO = 0.44;

const WAITING_BADGE = { icon: "time-outline", tone: "onGradient", label: "Waiting for a scan" };
const SCANNED_BADGE = {
  icon: "checkmark-circle",
  tone: "success",
  label: "Scanned. Review on its way",
};

/** The code that the customer scans, or its placeholder until `url` exists. */
export default function QrCodeView({ customerName, url, isScanned, operation }) {
  const styles = useThemedStyles(createStyles);
  const { width, height } = useLayout();
  const size = Math.round(
    Math.min(MAX_CODE_SIZE, width * CODE_WIDTH_RATIO, height * CODE_HEIGHT_RATIO),
  );
  const isUnavailable = !url && Boolean(operation.blocker ?? operation.error);
  useAnnouncement(isScanned ? SCANNED_BADGE.label : null);

  return (
    <Stack gap="xl" align="center" style={styles.qrContent}>
      <Stack gap="sm">
        <Text variant="headline" tone="onGradient" align="center" role="heading">
          {customerName ? `How did we do, ${getFirstName(customerName)}?` : "How did we do?"}
        </Text>
        <Text tone="onGradient" align="center">
          Point your camera here. No app needed.
        </Text>
      </Stack>
      {url ? (
        <QrCode value={url} size={size} label="QR code for the review page" />
      ) : (
        <View style={[styles.qrPlaceholder, { width: size, height: size }]}>
          {isUnavailable ? (
            <Icon name="qr-code-outline" tone="secondary" size={72} />
          ) : (
            <Spinner size="large" label="Creating the code" />
          )}
        </View>
      )}
      {url ? (
        <Stack align="center">
          <Badge large {...(isScanned ? SCANNED_BADGE : WAITING_BADGE)} />
          <Text variant="caption" tone="onGradient" align="center">
            This code works for one review.
          </Text>
        </Stack>
      ) : (
        <OperationNotice operation={operation} style={styles.fullWidth} />
      )}
    </Stack>
  );
}
