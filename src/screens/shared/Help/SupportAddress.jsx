import Link from "../../../components/primitives/Link";
import Row from "../../../components/primitives/Row";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useOpenUrl } from "../../../utils/useOpenUrl";

export default function SupportAddress() {
  const { config } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Row wrap gap="xs">
      <Text variant="caption" tone="secondary">
        Still stuck? Write to
      </Text>
      <Link label={config.supportEmail} onPress={() => openUrl("mailto", config.supportEmail)} />
    </Row>
  );
}
