import { useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { MAX_BULK_CUSTOMER_COUNT } from "sentby-functions/contracts/reviewRequests.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import CustomerPicker from "../Customers/CustomerPicker";
import BulkResults from "./BulkResults";
import BulkSendButton from "./BulkSendButton";
import MessageBubble from "./MessageBubble";
import RecipientRow from "./RecipientRow";
import { useBulkSend } from "./useBulkSend";

export default function BulkRequest() {
  const { business } = useAccount();
  const bulkSend = useBulkSend();
  // The records are kept, not their ids, because a search replaces the listed rows.
  const [customers, setCustomers] = useState([]);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { operation, resultsById } = bulkSend;
  const checkedIds = new Set(customers.map(({ id }) => id));
  const isFull = customers.length === MAX_BULK_CUSTOMER_COUNT;

  function toggleCustomer(customer) {
    if (operation.isPending) return;
    operation.reset();
    if (checkedIds.has(customer.id)) setCustomers(customers.filter(({ id }) => id !== customer.id));
    else if (!isFull) setCustomers([...customers, customer]);
  }

  if (resultsById) return <BulkResults bulkSend={bulkSend} customers={customers} />;

  // Above the keyboard, the panel would cover the matches of a search.
  const panel = customers.length > 0 && !isKeyboardVisible && (
    <Stack>
      <Section
        title={`${customers.length} selected`}
        action={operation.isPending ? null : { label: "Clear", onPress: () => setCustomers([]) }}
      />
      <MessageBubble isInPanel business={business} customer={customers[0]} />
      {isFull ? (
        <Notice message={`You can ask up to ${MAX_BULK_CUSTOMER_COUNT} customers at once.`} />
      ) : null}
      <OperationNotice operation={operation} />
      <ButtonRow equal>
        <BulkSendButton label="Text them" channel="sms" bulkSend={bulkSend} customers={customers} />
        <BulkSendButton
          variant="tonal"
          label="Email them"
          channel="email"
          bulkSend={bulkSend}
          customers={customers}
        />
      </ButtonRow>
    </Stack>
  );

  return (
    <Screen title="Ask several" width="form" scroll={false} raisedFooter footer={panel}>
      <CustomerPicker
        detail={`Pick up to ${MAX_BULK_CUSTOMER_COUNT}`}
        rowComponent={RecipientRow}
        rowProps={{ checkedIds }}
        onSelect={toggleCustomer}
      />
    </Screen>
  );
}
