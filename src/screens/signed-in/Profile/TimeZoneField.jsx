import { useFormField } from "../../../components/composites/Form/useFormField";
import Sheet from "../../../components/composites/Sheet";
import PickerField from "../../../components/primitives/PickerField";
import { formatTimeZone } from "../../../utils/timeZones";
import { useDisclosure } from "../../../utils/useDisclosure";
import TimeZoneSearch from "./TimeZoneSearch";

export default function TimeZoneField() {
  const { form, value, onChange, error } = useFormField("timeZone");
  const sheet = useDisclosure();

  function selectTimeZone(timeZoneName) {
    sheet.close();
    onChange(timeZoneName);
  }

  return (
    <>
      <PickerField
        label="Time zone"
        icon="time-outline"
        valueLabel={formatTimeZone(value)}
        hint="Your hours and scheduled posts follow this clock."
        error={error}
        onPress={sheet.open}
      />
      <Sheet visible={sheet.isOpen} title="Time zone" onClose={sheet.close}>
        <TimeZoneSearch
          value={value}
          countryCode={form.getValues("countryCode")}
          onSelect={selectTimeZone}
        />
      </Sheet>
    </>
  );
}
