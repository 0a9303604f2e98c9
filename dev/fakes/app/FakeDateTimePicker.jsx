import { DateTime } from "luxon";
import { useState } from "react";
import { Dialog, TextInput } from "react-native-paper";

import PickerDialog from "../../../src/services/device/PickerDialog";

const INPUT_BY_MODE = {
  date: { label: "Picker date", format: "yyyy-MM-dd" },
  time: { label: "Picker time", format: "HH:mm" },
};

/** Like the native pickers, changes only the fields of `mode` and keeps the rest of `current`. */
function parseSelection(text, mode, current) {
  const parsed = DateTime.fromFormat(text, INPUT_BY_MODE[mode].format, { zone: "utc" });
  if (!parsed.isValid) return null;
  const { year, month, day, hour, minute } = parsed;
  return current.set(mode === "date" ? { year, month, day } : { hour, minute });
}

export default function FakeDateTimePicker(props) {
  if (!(props.mode in INPUT_BY_MODE)) {
    throw new Error(`mode must be "date" or "time"; received "${props.mode}"`);
  }
  if (!(props.value instanceof Date)) {
    throw new TypeError(`value must be a Date; received ${typeof props.value}`);
  }
  return <PickerForm key={props.mode} {...props} />;
}

function PickerForm({ mode, value, minimumDate, timeZone, onConfirm, onDismiss }) {
  const { label, format } = INPUT_BY_MODE[mode];
  const current = DateTime.fromJSDate(value, { zone: timeZone });
  const [text, setText] = useState(current.toFormat(format));
  const selection = parseSelection(text, mode, current);
  const isBeforeMinimum = mode === "date" && selection?.endOf("day").toJSDate() < minimumDate;

  return (
    <PickerDialog
      mode={mode}
      isConfirmDisabled={!selection || isBeforeMinimum}
      onConfirm={() => onConfirm(selection.toJSDate())}
      onDismiss={onDismiss}
    >
      <Dialog.Content>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          placeholder={format}
          value={text}
          onChangeText={setText}
        />
      </Dialog.Content>
    </PickerDialog>
  );
}
