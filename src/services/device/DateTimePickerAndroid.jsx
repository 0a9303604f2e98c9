import { DateTimePickerAndroid as NativePicker } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

/**
 * Uses the imperative API, because the library's component reopens the dialog, and discards the
 * selection, whenever a callback prop changes identity.
 */
export default function DateTimePickerAndroid({
  mode,
  value,
  minimumDate,
  timeZone,
  onConfirm,
  onDismiss,
}) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, timeZoneName: timeZone }));

  useEffect(() => {
    NativePicker.open({
      ...getInitialOptions(),
      mode,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      NativePicker.dismiss(mode);
    };
  }, [mode]);

  return null;
}
