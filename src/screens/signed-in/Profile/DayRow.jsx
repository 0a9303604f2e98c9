import { capitalizeText } from "sentby-functions/contracts/formatting.js";
import { listShiftTexts } from "sentby-functions/contracts/openingHours.js";
import ListRow from "../../../components/composites/ListRow";
import Icon from "../../../components/primitives/Icon";
import Switch from "../../../components/primitives/Switch";

export default function DayRow({ weekday, shifts, isExpanded, hasOverlap, onPress, onOpenChange }) {
  const name = capitalizeText(weekday);
  const shiftTexts = listShiftTexts(shifts);
  return (
    <ListRow
      aria-label={[name, ...shiftTexts].join(", ")}
      aria-expanded={isExpanded}
      leading={
        <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} tone="secondary" size={18} />
      }
      title={name}
      titleTone={hasOverlap ? "error" : undefined}
      subtitle={shiftTexts.join("\n")}
      trailing={hasOverlap ? <Icon name="alert-circle-outline" tone="error" /> : null}
      action={
        <Switch label={`Open on ${name}`} value={shifts.length > 0} onValueChange={onOpenChange} />
      }
      onPress={onPress}
    />
  );
}
