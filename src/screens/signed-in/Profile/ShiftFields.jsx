import { isPastMidnight } from "sentby-functions/contracts/openingHours.js";
import DateTimeField from "../../../components/composites/DateTimeField";
import IconButton from "../../../components/primitives/IconButton";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useLayout } from "../../../utils/useLayout";
import { styles } from "./styles";

export default function ShiftFields({ shift, isFirst, onChange, onRemove }) {
  const { isLargeText } = useLayout();

  function renderTimeField(fieldName, label) {
    return (
      <DateTimeField
        mode="time"
        // UTC has every wall-clock time, even on the day that the local clocks skip an hour.
        timeZone="UTC"
        icon={null}
        label={isFirst ? label : `${label} again`}
        value={shift[fieldName]}
        style={isLargeText ? styles.largeTimeField : styles.timeField}
        onChange={(time) => onChange({ ...shift, [fieldName]: time })}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="xs" align="flex-end">
        <Row fill wrap gap="sm">
          {renderTimeField("opensAt", "Opens")}
          {renderTimeField("closesAt", "Closes")}
        </Row>
        {onRemove ? (
          <IconButton icon="trash-outline" label="Remove these hours" onPress={onRemove} />
        ) : null}
      </Row>
      {isPastMidnight(shift) ? (
        <Text variant="caption" tone="secondary">
          Closes the next day
        </Text>
      ) : null}
    </Stack>
  );
}
