import {
  ALL_DAY_SHIFT,
  isAllDay,
  MAX_SHIFTS_PER_DAY,
} from "sentby-functions/contracts/openingHours.js";
import Chip from "../../../components/primitives/Chip";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import { appendShift, DEFAULT_SHIFT } from "./hoursEdits";
import ShiftFields from "./ShiftFields";
import { styles } from "./styles";

export default function DayEditor({ shifts, onChange, onCopy }) {
  const isOpenAllDay = shifts.length === 1 && isAllDay(shifts[0]);

  function renderShift(shift, index) {
    const replaceShift = (newShift) =>
      onChange(shifts.map((other, otherIndex) => (otherIndex === index ? newShift : other)));
    const removeShift = () => onChange(shifts.filter((_, otherIndex) => otherIndex !== index));
    return (
      <ShiftFields
        key={index}
        shift={shift}
        isFirst={index === 0}
        onChange={replaceShift}
        onRemove={shifts.length > 1 ? removeShift : null}
      />
    );
  }

  return (
    <Stack gap="sm" style={styles.dayEditor}>
      {isOpenAllDay ? null : shifts.map(renderShift)}
      <Row wrap gap="sm">
        <Chip
          role="checkbox"
          label="24 hours"
          selected={isOpenAllDay}
          onPress={() => onChange([isOpenAllDay ? DEFAULT_SHIFT : ALL_DAY_SHIFT])}
        />
        {!isOpenAllDay && shifts.length < MAX_SHIFTS_PER_DAY ? (
          <Chip icon="add" label="Add hours" onPress={() => onChange(appendShift(shifts))} />
        ) : null}
        <Chip icon="copy-outline" label="Copy" onPress={onCopy} />
      </Row>
    </Stack>
  );
}
