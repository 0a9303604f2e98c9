import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formatAge } from "sentby-functions/contracts/formatting.js";
import PagedList from "../../../components/composites/PagedList";
import SegmentedControl from "../../../components/composites/SegmentedControl";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { getRedemptionsQuery } from "./queries";
import { describeDecision } from "./redemptionLabels";
import RedemptionSummary from "./RedemptionSummary";

const STATUS_OPTIONS = [
  { value: "confirmed", label: "Confirmed" },
  { value: "declined", label: "Declined" },
];

const EMPTY_STATES = {
  confirmed: {
    icon: "ticket-outline",
    title: "No deals used yet",
    message: "Each code that your team confirms will show up here.",
  },
  declined: {
    icon: "close-circle-outline",
    title: "Nothing declined",
    message: "Codes that your team turns down will show up here.",
  },
};

function HistoryRow({ row: redemption }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  return (
    <RedemptionSummary
      customerName={redemption.customerName}
      contentTitle={redemption.contentTitle}
      detail={describeDecision(redemption)}
      trailing={formatAge(redemption.decidedAt, timeZone)}
      onPress={() => navigation.navigate("Customer", { customerId: redemption.customerId })}
    />
  );
}

export default function HistoryList({ heading }) {
  const { businessId } = useAccount();
  const [status, setStatus] = useState("confirmed");
  const list = useList(getRedemptionsQuery(businessId, status));
  return (
    <PagedList
      grouped
      list={list}
      rowComponent={HistoryRow}
      header={
        <>
          {heading}
          <SegmentedControl
            label="History"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      empty={EMPTY_STATES[status]}
    />
  );
}
