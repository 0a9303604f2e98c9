import { getDayBoundary, hasTimeOfDay } from "sentby-functions/contracts/contentLabels.js";
import { toDateTime } from "sentby-functions/contracts/formatting.js";
import DateTimeField from "../../../components/composites/DateTimeField";
import Row from "../../../components/primitives/Row";
import { useFormField } from "../../../components/composites/Form/useFormField";
import { useAccount } from "../../../store/hooks/useAccount";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

const BOUNDARIES = {
  start: { name: "startsAt", label: "Start", timePlaceholder: "Start of the day" },
  end: { name: "endsAt", label: "End", timePlaceholder: "End of the day" },
};

/** Returns `day` at the local `time` ("HH:mm"), or at its boundary when `time` is null. */
function combineDayAndTime(day, time, timeZone, boundary) {
  if (time === null) return getDayBoundary(day, timeZone, boundary);
  const [hour, minute] = time.split(":").map(Number);
  return toDateTime(day, timeZone).startOf("day").set({ hour, minute }).toMillis();
}

/** The start or end of a deal or event: a date with an optional time, held as one instant. */
export default function BoundaryField({ boundary, placeholder, minimumDate }) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = useAccount();
  const { name, label, timePlaceholder } = BOUNDARIES[boundary];
  const { value, onChange, error } = useFormField(name);
  const hasTime = value !== null && hasTimeOfDay(value, timeZone, boundary);
  const time = hasTime ? toDateTime(value, timeZone).toFormat("HH:mm") : null;

  function setValue(day, newTime) {
    onChange(day === null ? null : combineDayAndTime(day, newTime, timeZone, boundary));
  }

  return (
    <Row wrap align="flex-start" gap="lg">
      <DateTimeField
        optional
        clearable
        mode="date"
        label={`${label} date`}
        placeholder={placeholder}
        value={value}
        minimumDate={minimumDate}
        error={error}
        style={styles.dateField}
        onChange={(day) => setValue(day, time)}
      />
      {value === null ? null : (
        <DateTimeField
          optional
          clearable
          mode="time"
          label={`${label} time`}
          placeholder={timePlaceholder}
          value={time}
          style={styles.dateField}
          onChange={(newTime) => setValue(value, newTime)}
        />
      )}
    </Row>
  );
}
