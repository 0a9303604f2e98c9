import { useState } from "react";
import { IMPORT_FIELD_LABELS } from "sentby-functions/contracts/operations/customerFiles.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import RadioList from "../../../components/composites/RadioList";
import Section from "../../../components/composites/Section";
import Sheet from "../../../components/composites/Sheet";
import Badge from "../../../components/primitives/Badge";

const FIELD_OPTIONS = Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export default function ColumnAssignments({ columns, onAssign }) {
  const [editedColumn, setEditedColumn] = useState(null);

  function assignField(field) {
    setEditedColumn(null);
    onAssign(editedColumn.index, field);
  }

  return (
    <Section title="Columns" description="Tap a column to change what it holds.">
      <ListCard>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={column.header}
            subtitle={column.sample}
            trailing={
              <Badge
                label={IMPORT_FIELD_LABELS[column.field]}
                tone={column.field === "ignored" ? "neutral" : "primary"}
              />
            }
            chevron
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </ListCard>
      {editedColumn ? (
        <Sheet
          visible
          title={`What is in “${editedColumn.header}”?`}
          subtitle={`For example: ${editedColumn.sample}`}
          onClose={() => setEditedColumn(null)}
        >
          <RadioList
            label="Column contents"
            options={FIELD_OPTIONS}
            value={editedColumn.field}
            onChange={assignField}
          />
        </Sheet>
      ) : null}
    </Section>
  );
}
