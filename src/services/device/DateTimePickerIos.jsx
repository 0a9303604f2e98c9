import NativePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import PickerDialog from "./PickerDialog";

export default function DateTimePickerIos({
  mode,
  value,
  minimumDate,
  timeZone,
  onConfirm,
  onDismiss,
}) {
  const { colors, dark } = useTheme();
  // The picker displays a value before minimumDate as minimumDate without reporting a change.
  const [selectedDate, setSelectedDate] = useState(
    mode === "date" && value < minimumDate ? minimumDate : value,
  );

  return (
    <PickerDialog mode={mode} onConfirm={() => onConfirm(selectedDate)} onDismiss={onDismiss}>
      <NativePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedDate}
        // Android's time picker has no minimum; both platforms behave alike.
        minimumDate={mode === "date" ? minimumDate : undefined}
        timeZoneName={timeZone}
        accentColor={colors.primary}
        themeVariant={dark ? "dark" : "light"}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
