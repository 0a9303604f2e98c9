import { formatCount } from "sentby-functions/contracts/formatting.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import StatRow from "../../../components/composites/StatRow";
import Avatar from "../../../components/primitives/Avatar";
import Card from "../../../components/primitives/Card";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { formatAllContacts } from "../Customers/customerLabels";
import RowProblems from "./RowProblems";

export default function ImportPreview({ preview }) {
  const { countryCode } = useAccount();
  const { createdCount, duplicateCount, rejectedRows, optedOutCount, previewCustomers } = preview;
  const stats = [
    { label: "to add", count: createdCount },
    { label: duplicateCount === 1 ? "duplicate" : "duplicates", count: duplicateCount },
    { label: "left out", count: rejectedRows.length },
  ].map(({ label, count }) => ({ label, value: count.toLocaleString("en-US") }));

  return (
    <>
      <Card>
        <StatRow stats={stats} />
      </Card>
      {createdCount === 0 ? (
        <Notice tone="info" message="There’s nobody new in this file." />
      ) : null}
      {optedOutCount > 0 ? (
        <Notice
          tone="info"
          message={`${formatCount(optedOutCount, "person is", "people are")} marked “do not contact”, and won’t be texted or emailed.`}
        />
      ) : null}
      {previewCustomers.length > 0 ? (
        <Section title="How they’ll look">
          <ListCard>
            {previewCustomers.map((customer) => (
              <ListRow
                key={customer.id}
                leading={<Avatar name={customer.name} />}
                title={customer.name}
                subtitle={formatAllContacts(customer, countryCode)}
              />
            ))}
          </ListCard>
        </Section>
      ) : null}
      <RowProblems report={preview} />
    </>
  );
}
