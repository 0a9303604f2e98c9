import { Image } from "expo-image";
import Link from "../../../components/primitives/Link";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useLayout } from "../../../utils/useLayout";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

export default function ReportAttachments({ screenshotBase64, onRemoveScreenshot }) {
  const styles = useThemedStyles(createStyles);
  const { width, height } = useLayout();
  const screenshotText = screenshotBase64 ? "This screenshot, the" : "The";
  return (
    <Row align="flex-start">
      {screenshotBase64 ? (
        <Image
          accessible
          alt="Screenshot of the screen you were on"
          source={{ uri: `data:image/jpeg;base64,${screenshotBase64}` }}
          style={[styles.screenshot, { aspectRatio: width / height }]}
        />
      ) : null}
      <Stack fill gap="none" align="flex-start">
        <Text variant="label">Sent with your report</Text>
        <Text variant="caption" tone="secondary">
          {screenshotText} names of your last five screens and the app version. Only Sentby support
          sees them.
        </Text>
        {screenshotBase64 ? <Link label="Remove screenshot" onPress={onRemoveScreenshot} /> : null}
      </Stack>
    </Row>
  );
}
