import { useWatch } from "react-hook-form";
import { formatDistance } from "../../../utils/distances";
import Card from "../../primitives/Card";
import Stack from "../../primitives/Stack";
import AreaPreview from "../AreaPreview";
import { useFormField } from "../Form/useFormField";
import TownPicker from "../TownPicker";
import { getDefaultRadiusKm } from "./radiusSteps";
import RadiusStepper from "./RadiusStepper";

/** Edits the form's `serviceArea`. A new town also sets `townName`, `timeZone` and `countryCode`. */
export default function ServiceAreaField() {
  const { form, value: area, onChange, error } = useFormField("serviceArea");
  const [townName, countryCode] = useWatch({
    control: form.control,
    name: ["townName", "countryCode"],
  });
  const centerName = townName ?? "Your location";

  function selectLocality({ lat, lng, ...townFields }) {
    for (const [name, value] of Object.entries(townFields)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    onChange({ lat, lng, radiusKm: area?.radiusKm ?? getDefaultRadiusKm(townFields.countryCode) });
  }

  return (
    <Stack gap="sm">
      <TownPicker
        label="Service area"
        valueLabel={area && centerName}
        explanation="We read your location once, to center your area."
        error={error}
        onSelect={selectLocality}
      />
      {area ? (
        <Card padded={false}>
          <AreaPreview
            label={`Map: ${formatDistance(area.radiusKm, countryCode)} around ${centerName}`}
            center={area}
            radiusKm={area.radiusKm}
            height={160}
          />
          <RadiusStepper
            radiusKm={area.radiusKm}
            countryCode={countryCode}
            onChange={(radiusKm) => onChange({ ...area, radiusKm })}
          />
        </Card>
      ) : null}
    </Stack>
  );
}
