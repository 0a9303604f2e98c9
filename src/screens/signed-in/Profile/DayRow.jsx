import { capitalizeText } from "sentby-functions/contracts/formatting.js";
import { listShiftTexts } from "sentby-functions/contracts/openingHours.js";
import ListRow from "../../../components/composites/ListRow";
import Badge from "../../../components/primitives/Badge";
import Icon from "../../../components/primitives/Icon";
import Switch from "../../../components/primitives/Switch";

export default function DayRow({ weekday, shifts, isExpanded, hasOverlap, onPress, onOpenChange }) {
  const name = capitalizeText(weekday);
  const hoursText = listShiftTexts(shifts).join(", ");
  return (
    <ListRow
      aria-label={`${name}, ${hoursText}`}
      aria-expanded={isExpanded}
      leading={
        <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} tone="secondary" size={18} />
      }
      title={name}
      subtitle={hoursText}
      trailing={hasOverlap ? <Badge label="Overlap" tone="error" /> : null}
      action={
        <Switch label={`Open on ${name}`} value={shifts.length > 0} onValueChange={onOpenChange} />
      }
      onPress={onPress}
    />
  );
}
