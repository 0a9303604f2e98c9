import { formatDistance } from "../../../utils/distances";
import IconButton from "../../primitives/IconButton";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";
import Text from "../../primitives/Text";
import { getAdjacentRadii } from "./radiusSteps";

export default function RadiusStepper({ radiusKm, countryCode, onChange }) {
  const { smallerKm, largerKm } = getAdjacentRadii(radiusKm, countryCode);
  return (
    <Row gap="sm" padding="md">
      <Stack fill gap="none">
        <Text variant="caption" tone="secondary">
          How far you serve
        </Text>
        <Text variant="strong" aria-live="polite">
          Within {formatDistance(radiusKm, countryCode)}
        </Text>
      </Stack>
      <IconButton
        variant="tonal"
        icon="remove"
        label="Smaller area"
        disabled={!smallerKm}
        onPress={() => onChange(smallerKm)}
      />
      <IconButton
        variant="tonal"
        icon="add"
        label="Larger area"
        disabled={!largerKm}
        onPress={() => onChange(largerKm)}
      />
    </Row>
  );
}
