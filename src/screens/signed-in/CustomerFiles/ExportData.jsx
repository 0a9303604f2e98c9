import { formatCount } from "sentby-functions/contracts/formatting.js";
import { summarizeRatings } from "sentby-functions/contracts/ratings.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";
import { useSummary } from "../../../store/hooks/useSummary";
import { useExport } from "./mutations";

function ExportRow({ request, icon, tone, title, subtitle }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      action={
        <OperationButton
          operation={request}
          variant="text"
          label="Export"
          aria-label={`Export ${title.toLowerCase()}`}
          onPress={() => request.execute()}
        />
      }
    />
  );
}

export default function ExportData() {
  const { customerCount = 0, referralCount = 0, starCounts } = useSummary().data;
  const customersExport = useExport("customers");
  const reviewsExport = useExport("reviews");
  const referralsExport = useExport("referrals");

  return (
    <Screen title="Export your data" width="form">
      <Section
        title="Your data is yours"
        description="Each export is a CSV file that opens in Excel, Numbers or Google Sheets, with or without a subscription."
      >
        <OperationNotice operations={[customersExport, reviewsExport, referralsExport]} />
        <ListCard>
          <ExportRow
            request={customersExport}
            icon="person-outline"
            title="Customers"
            subtitle={formatCount(customerCount, "customer")}
          />
          <ExportRow
            request={reviewsExport}
            icon="star-outline"
            tone="warning"
            title="Reviews"
            subtitle={formatCount(summarizeRatings(starCounts).reviewCount, "review")}
          />
          <ExportRow
            request={referralsExport}
            icon="people-outline"
            tone="success"
            title="Referrals"
            subtitle={formatCount(referralCount, "referral")}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
