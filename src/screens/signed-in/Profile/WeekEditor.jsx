import { useState } from "react";
import { View } from "react-native";
import { capitalizeText } from "sentby-functions/contracts/formatting.js";
import { findOverlap, listShiftTexts, WEEKDAYS } from "sentby-functions/contracts/openingHours.js";
import ActionSheet from "../../../components/composites/ActionSheet";
import ListCard from "../../../components/composites/ListCard";
import DayEditor from "./DayEditor";
import DayRow from "./DayRow";
import { copyShifts, DEFAULT_SHIFT, WORKWEEK } from "./hoursEdits";

export default function WeekEditor({ openingHours, onChange }) {
  const [expandedWeekday, setExpandedWeekday] = useState(WEEKDAYS[0]);
  const [copiedWeekday, setCopiedWeekday] = useState(null);
  // The shifts that each day had when it was turned off, which turning it on again restores.
  const [previousHours, setPreviousHours] = useState({});
  const overlap = findOverlap(openingHours);
  const openWeekdays = WEEKDAYS.filter((weekday) => openingHours[weekday].length > 0);

  function renderDay(weekday) {
    const shifts = openingHours[weekday];
    const isOpen = shifts.length > 0;
    const isExpanded = isOpen && weekday === expandedWeekday;
    const setShifts = (newShifts) => onChange({ ...openingHours, [weekday]: newShifts });

    function setIsOpen(shouldOpen) {
      setShifts(shouldOpen ? (previousHours[weekday] ?? [DEFAULT_SHIFT]) : []);
      if (shouldOpen) setExpandedWeekday(weekday);
      else setPreviousHours({ ...previousHours, [weekday]: shifts });
    }

    return (
      <View key={weekday}>
        <DayRow
          weekday={weekday}
          shifts={shifts}
          isExpanded={isExpanded}
          hasOverlap={overlap?.weekday === weekday}
          onOpenChange={setIsOpen}
          onPress={() =>
            isOpen ? setExpandedWeekday(isExpanded ? null : weekday) : setIsOpen(true)
          }
        />
        {isExpanded ? (
          <DayEditor
            shifts={shifts}
            onChange={setShifts}
            onCopy={() => setCopiedWeekday(weekday)}
          />
        ) : null}
      </View>
    );
  }

  function createCopyAction(label, icon, weekdays) {
    return {
      label,
      icon,
      onPress: () => onChange(copyShifts(openingHours, copiedWeekday, weekdays)),
    };
  }

  return (
    <>
      <ListCard>{WEEKDAYS.map(renderDay)}</ListCard>
      {copiedWeekday ? (
        <ActionSheet
          visible
          title={`Copy ${capitalizeText(copiedWeekday)}’s hours to`}
          subtitle={listShiftTexts(openingHours[copiedWeekday]).join(", ")}
          actions={[
            createCopyAction("Monday to Friday", "briefcase-outline", WORKWEEK),
            createCopyAction("Every day you’re open", "storefront-outline", openWeekdays),
            createCopyAction("All seven days", "calendar-outline", WEEKDAYS),
          ]}
          onClose={() => setCopiedWeekday(null)}
        />
      ) : null}
    </>
  );
}
