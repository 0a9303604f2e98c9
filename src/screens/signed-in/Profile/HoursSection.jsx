import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { listDayRows } from "sentby-functions/contracts/openingHours.js";
import EmptyState from "../../../components/composites/EmptyState";
import Section from "../../../components/composites/Section";
import Card from "../../../components/primitives/Card";
import Row from "../../../components/primitives/Row";
import Text from "../../../components/primitives/Text";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";

function DayHours({ name, shiftTexts, isToday }) {
  const textProps = isToday ? { variant: "strong", tone: "primary" } : {};
  return (
    <Row accessible wrap align="flex-start" justify="space-between">
      <Text {...textProps}>{name}</Text>
      <Text tone="secondary" align="right" {...textProps}>
        {shiftTexts.join("\n")}
      </Text>
    </Row>
  );
}

export default function HoursSection({ business, canEdit }) {
  const navigation = useNavigation();
  const [now] = useState(Date.now);
  const editAction = { ...useOfflineProps(), onPress: () => navigation.navigate("OpeningHours") };

  if (!business.openingHours) {
    return (
      <Section title="Hours">
        <EmptyState
          icon="time-outline"
          title="No hours yet"
          message="With hours, your page tells customers when you’re open."
          action={canEdit ? { ...editAction, label: "Add hours", variant: "tonal" } : undefined}
        />
      </Section>
    );
  }
  return (
    <Section title="Hours" action={canEdit && { ...editAction, label: "Edit hours" }}>
      <Card>
        {listDayRows(business, now).map((day) => (
          <DayHours key={day.weekday} {...day} />
        ))}
      </Card>
    </Section>
  );
}
