import { useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import PickerField from "../../primitives/PickerField";
import { applyPickedPart, formatValue, parseValue, serializeValue } from "./dateTimeValues";

const PLACEHOLDERS = {
  datetime: "Choose a date and time",
  date: "Choose a date",
  time: "Choose a time",
};

/** "datetime" asks for the date and then the time, since Android has no combined picker. */
export default function DateTimeField({
  mode = "datetime",
  value,
  onChange,
  minimumDate,
  endOfDay = false,
  clearable = false,
  timeZone,
  ...fieldProps
}) {
  const { DateTimePicker } = useServices();
  const account = useAccount();
  const zone = timeZone ?? account.timeZone;
  const [step, setStep] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    setStep({ part: mode === "time" ? "time" : "date", draft: parseValue(value, mode, zone) });
  }

  function handleConfirm(pickedDate) {
    const draft = applyPickedPart(step.draft, step.part, pickedDate);
    if (mode === "datetime" && step.part === "date") {
      setStep({ part: "time", draft });
      return;
    }
    setStep(null);
    onChange(serializeValue(draft, mode, endOfDay));
  }

  return (
    <>
      <PickerField
        icon={mode === "time" ? "time-outline" : "calendar-outline"}
        valueLabel={formatValue(value, mode, zone)}
        placeholder={PLACEHOLDERS[mode]}
        onPress={openPicker}
        onClear={clearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {step ? (
        <DateTimePicker
          key={step.part}
          mode={step.part}
          value={step.draft.toJSDate()}
          minimumDate={step.part === "date" && minimumDate ? new Date(minimumDate) : undefined}
          timeZone={zone}
          onConfirm={handleConfirm}
          onDismiss={() => setStep(null)}
        />
      ) : null}
    </>
  );
}
