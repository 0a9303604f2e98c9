import { useDisclosure } from "../../../utils/useDisclosure";
import PickerField from "../../primitives/PickerField";
import Sheet from "../Sheet";
import TownSearch from "./TownSearch";

/**
 * A field that opens a sheet with "Use my location" and a town search. `onSelect` receives
 * `{ lat, lng, townName, timeZone, countryCode }`; `explanation` says what the location is for.
 */
export default function TownPicker({ label, explanation, onSelect, ...fieldProps }) {
  const sheet = useDisclosure();

  function selectLocality(locality) {
    sheet.close();
    onSelect(locality);
  }

  return (
    <>
      <PickerField
        label={label}
        icon="location-outline"
        placeholder="Use your location or type a town"
        onPress={sheet.open}
        {...fieldProps}
      />
      <Sheet visible={sheet.isOpen} title={label} onClose={sheet.close}>
        <TownSearch explanation={explanation} onSelect={selectLocality} />
      </Sheet>
    </>
  );
}
