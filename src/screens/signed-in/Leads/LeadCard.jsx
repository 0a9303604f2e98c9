import { useNavigation } from "@react-navigation/native";
import { formatAge } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import ListRow from "../../../components/composites/ListRow";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Card from "../../../components/primitives/Card";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import ContactCard from "../Customers/ContactCard";

function describeAcceptance(lead, { isNewCustomer, referralOutcome }) {
  const friendName = getFirstName(lead.name);
  const referrerName = getFirstName(lead.referrerName);
  if (referralOutcome === "self_referral") {
    return `Accepted. These are ${referrerName}’s own details, so it isn’t counted as a referral.`;
  }
  if (referralOutcome === "already_answered") {
    return `Accepted. ${friendName} had already said who sent them, so that answer stays.`;
  }
  return isNewCustomer
    ? `${friendName} is now a customer, sent by ${referrerName}`
    : `${friendName} was already a customer, and now counts as sent by ${referrerName}`;
}

export default function LeadCard({ row: lead }) {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const acceptOperation = useOperation("acceptLead");
  const dismissOperation = useConfirmedOperation("dismissLead");
  const { id: leadId, name, message } = lead;

  function acceptLead() {
    acceptOperation.execute(
      { leadId },
      {
        successMessage: (result) => describeAcceptance(lead, result),
        onSuccess: ({ customerId }) => navigation.navigate("Customer", { customerId }),
      },
    );
  }

  function dismissLead() {
    const dialog = {
      title: `Dismiss ${name}?`,
      message: "Their request is deleted, with the contact details in it. They won’t be told.",
      confirmLabel: "Dismiss",
      cancelLabel: "Keep it",
      destructive: true,
    };
    dismissOperation.confirmAndExecute(dialog, { leadId }, { successMessage: "Request dismissed" });
  }

  return (
    <Card>
      <ListRow
        padded={false}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`Sent by ${lead.referrerName}`}
        trailing={formatAge(lead.createdAt, timeZone)}
      />
      {lead.customerId ? <Badge tone="success" label="Already a customer" /> : null}
      {message ? <Text selectable>{message}</Text> : null}
      <ContactCard customer={lead} />
      <OperationNotice hideOffline operations={[acceptOperation, dismissOperation]} />
      <ButtonRow equal>
        <OperationButton
          operation={acceptOperation}
          label="Accept"
          aria-label={`Accept ${name}`}
          disabled={dismissOperation.isPending}
          onPress={acceptLead}
        />
        <OperationButton
          operation={dismissOperation}
          variant="tonal"
          label="Dismiss"
          aria-label={`Dismiss ${name}`}
          disabled={acceptOperation.isPending}
          onPress={dismissLead}
        />
      </ButtonRow>
    </Card>
  );
}
