import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 50;

function ProblemSection({ title, rows }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <Section title={title} detail={formatCount(rows.length, "row")}>
      <ListCard>
        {rows.slice(0, visibleCount).map(({ rowNumber, message }) => (
          <ListRow key={rowNumber} title={`Row ${rowNumber}`} subtitle={message} />
        ))}
      </ListCard>
      {rows.length > visibleCount ? (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + ADDITIONAL_ROW_COUNT)}
        />
      ) : null}
    </Section>
  );
}

/** Lists the rows of an `importCustomers` result that were rejected or imported in part. */
export default function RowProblems({ report }) {
  return (
    <>
      <ProblemSection title="Left out" rows={report.rejectedRows} />
      <ProblemSection title="Added without one detail" rows={report.warningRows} />
    </>
  );
}
