import Badge from "../../../components/primitives/Badge";
import Card from "../../../components/primitives/Card";
import Divider from "../../../components/primitives/Divider";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";

export default function PlanCard({ statusDetails: { label, tone, message } }) {
  const { planPriceLabel } = useServices().config;
  return (
    <Card>
      <Stack gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="section" role="heading">
            Sentby for business
          </Text>
          <Badge label={label} tone={tone} />
        </Row>
        <Row wrap gap="sm" align="baseline">
          <Text variant="display">{planPriceLabel}</Text>
          <Text tone="secondary">a month, for your whole team</Text>
        </Row>
      </Stack>
      <Divider />
      <Text tone="secondary">{message}</Text>
    </Card>
  );
}
