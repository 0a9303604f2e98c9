import { View } from "react-native";
import { buildRequestEmailContent } from "sentby-functions/contracts/requestMessage.js";
import Avatar from "../../../components/primitives/Avatar";
import Card from "../../../components/primitives/Card";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

/** A drawing of the request email, from the content that the server sends. */
export default function EmailPreview({ business, customer }) {
  const styles = useThemedStyles(createStyles);
  const { heading, logoUrl, paragraphs, action, footerLines, footerLink } =
    buildRequestEmailContent({ business, customer });
  return (
    <Card>
      <Stack align="center" padding="sm">
        {logoUrl ? <Avatar square name={business.name} imageUrl={logoUrl} size={48} /> : null}
        <Text variant="section" align="center">
          {heading}
        </Text>
        <Text align="center">{paragraphs.join("\n\n")}</Text>
        <View style={styles.emailButton}>
          <Text variant="strong" style={styles.emailButtonLabel}>
            {action.label}
          </Text>
        </View>
        <Text variant="caption" tone="secondary" align="center">
          {[...footerLines, footerLink.label].join("\n")}
        </Text>
      </Stack>
    </Card>
  );
}
