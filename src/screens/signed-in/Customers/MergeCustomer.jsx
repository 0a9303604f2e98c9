import { useState } from "react";
import { formatContact } from "sentby-functions/contracts/contacts.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import RadioList from "../../../components/composites/RadioList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Sheet from "../../../components/composites/Sheet";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { formatAllContacts } from "./customerLabels";
import { getCustomerPath } from "./queries";
import SuggestedCustomerPicker from "./SuggestedCustomerPicker";

/** Returns the contacts of `source` that the merge drops, because `target` has its own. */
function listDroppedContacts(source, target) {
  return ["phone", "email"]
    .filter((name) => source[name] && target[name] && source[name] !== target[name])
    .map((name) => source[name]);
}

/** `records` are the two customers as they were when chosen: the merge erases one at once. */
function MergeSheet({ records, onClose, onMerged }) {
  const { countryCode } = useAccount();
  const operation = useConfirmedOperation("mergeCustomers");
  const [targetId, setTargetId] = useState(records[0].id);
  const [target, source] = records[0].id === targetId ? records : [records[1], records[0]];

  function mergeRecords() {
    const droppedText = listDroppedContacts(source, target)
      .map((contact) => formatContact(contact, countryCode))
      .join(" and ");
    const dialog = {
      title: `Merge ${source.name} into ${target.name}?`,
      message: `${droppedText && `${droppedText} will be removed. `}This can’t be undone.`,
      confirmLabel: "Merge",
      destructive: true,
    };
    operation.confirmAndExecute(
      dialog,
      { sourceCustomerId: source.id, targetCustomerId: target.id },
      { successMessage: `Merged into ${target.name}`, onSuccess: onMerged },
    );
  }

  const footer = (
    <Stack gap="sm">
      <OperationNotice operation={operation} />
      <OperationButton operation={operation} label="Merge records" onPress={mergeRecords} />
    </Stack>
  );
  const options = records.map((record) => ({
    value: record.id,
    label: record.name,
    description: formatAllContacts(record, countryCode),
  }));

  return (
    <Sheet visible title="Which details should stay?" onClose={onClose} footer={footer}>
      <RadioList label="Record to keep" options={options} value={targetId} onChange={setTargetId} />
      <Text variant="caption" tone="secondary">
        Reviews, referrals, deals and notes from both are kept. A missing phone or email is taken
        from the other record.
      </Text>
    </Sheet>
  );
}

export default function MergeCustomer({ navigation, route }) {
  const { businessId } = useAccount();
  const customerQuery = useDocument(getCustomerPath(businessId, route.params.customerId));
  const [records, setRecords] = useState(null);

  function renderPicker(liveCustomer) {
    const customer = records?.[0] ?? liveCustomer;
    return (
      <SuggestedCustomerPicker
        similarTo={`${customer.name} ${customer.phone ?? ""}`}
        intro={<Section title={`Which record is also ${customer.name}?`} />}
        excludedId={customer.id}
        rowProps={{ chevron: true }}
        onSelect={(duplicate) => setRecords([customer, duplicate])}
        empty={{ title: "No other customers", message: "There is nothing to merge yet." }}
      />
    );
  }

  return (
    <Screen title="Merge a duplicate" backIcon="close" width="form" scroll={!customerQuery.data}>
      <QueryBoundary query={customerQuery}>{renderPicker}</QueryBoundary>
      {records ? (
        <MergeSheet
          records={records}
          onClose={() => setRecords(null)}
          onMerged={() => navigation.goBack()}
        />
      ) : null}
    </Screen>
  );
}
