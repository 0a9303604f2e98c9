import { useNavigation } from "@react-navigation/native";
import { formatContact } from "sentby-functions/contracts/contacts.js";
import { formatCooldownEnd, MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import EmptyState from "../../../components/composites/EmptyState";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import Button from "../../../components/primitives/Button";
import { useAccount } from "../../../store/hooks/useAccount";
import BulkSendButton from "./BulkSendButton";

function describeResult(customer, result, { timeZone, countryCode }, now = Date.now()) {
  const { contactType, contactLabel } = MESSAGE_CHANNELS[result.channel];
  switch (result.outcome) {
    case "sent":
      return [
        "Sent",
        "success",
        customer[contactType] && formatContact(customer[contactType], countryCode),
      ];
    case "request_cooldown":
      return [
        "Too soon",
        "warning",
        `Try after ${formatCooldownEnd(result.retryAt, timeZone, now)}`,
      ];
    case "opted_out":
      return ["Opted out", "neutral", "Asked not to get messages"];
    case "no_contact":
      return ["No contact", "neutral", `No ${contactLabel} on file`];
    case "daily_cap_reached":
      return ["Daily limit", "warning", "Try again tomorrow"];
    case "send_failed":
      return ["Failed", "error", "Retry under Requests pending"];
    default:
      return ["Not sent", "neutral", "No longer on file"];
  }
}

function ResultRow({ customer, result }) {
  const [label, tone, detail] = describeResult(customer, result, useAccount());
  return (
    <ListRow
      accessible
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={detail}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}

/** Offers `channel` for the customers who were skipped because they lack the other contact. */
function FollowUpButton({ bulkSend, customers, channel }) {
  const { contactType, label } = MESSAGE_CHANNELS[channel];
  const skippedCustomers = customers.filter((customer) => {
    const result = bulkSend.resultsById[customer.id];
    return result.outcome === "no_contact" && result.channel !== channel && customer[contactType];
  });
  if (skippedCustomers.length === 0) return null;
  const recipientText =
    skippedCustomers.length === 1 ? skippedCustomers[0].name : `${skippedCustomers.length} of them`;
  return (
    <BulkSendButton
      variant="tonal"
      label={`${label} ${recipientText} instead`}
      bulkSend={bulkSend}
      customers={skippedCustomers}
      channel={channel}
    />
  );
}

export default function BulkResults({ bulkSend, customers }) {
  const navigation = useNavigation();
  const { operation, resultsById } = bulkSend;
  const wasSent = ({ id }) => resultsById[id].outcome === "sent";
  const sentCustomers = customers.filter(wasSent);
  const unsentCustomers = customers.filter((customer) => !wasSent(customer));
  const hasSent = sentCustomers.length > 0;

  const doneButton = <Button label="Done" onPress={() => navigation.popToTop()} />;

  return (
    <Screen title="Ask several" width="form" footer={doneButton}>
      <EmptyState
        icon={hasSent ? "paper-plane-outline" : "alert-circle-outline"}
        tone={hasSent ? "success" : "warning"}
        title={`${sentCustomers.length} of ${customers.length} sent`}
        message={hasSent ? "They’re now under Requests pending." : "The reasons are below."}
      >
        {Object.keys(MESSAGE_CHANNELS).map((channel) => (
          <FollowUpButton
            key={channel}
            bulkSend={bulkSend}
            customers={customers}
            channel={channel}
          />
        ))}
      </EmptyState>
      {operation.error ? <OperationNotice operation={operation} /> : null}
      <ListCard>
        {[...unsentCustomers, ...sentCustomers].map((customer) => (
          <ResultRow key={customer.id} customer={customer} result={resultsById[customer.id]} />
        ))}
      </ListCard>
    </Screen>
  );
}
