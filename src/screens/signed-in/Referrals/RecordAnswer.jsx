import { useState } from "react";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { truncateText } from "sentby-functions/contracts/text.js";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useOperation } from "../../../store/hooks/useOperation";
import CustomerPicker from "../Customers/CustomerPicker";
import { getCustomerPath } from "../Customers/queries";
import { useNewCustomer } from "../Customers/useNewCustomer";
import { formatReferrer } from "./formatReferrer";
import { getAnswerPath } from "./queries";

const SCREEN_PROPS = { title: "Record an answer", backIcon: "close", width: "form", scroll: false };
const MAX_BUTTON_TEXT_LENGTH = 40;

function ChooseCustomer({ navigation }) {
  const { newCustomerProps, setSearchText } = useNewCustomer("RecordAnswer");
  const addAction = { ...newCustomerProps, label: "New customer", icon: "add" };
  return (
    <Screen {...SCREEN_PROPS}>
      <CustomerPicker
        intro={<Section title="Who did you ask?" action={addAction} />}
        onSearchTextChange={setSearchText}
        rowProps={{ chevron: true }}
        onSelect={({ id }) => navigation.setParams({ customerId: id })}
      />
    </Screen>
  );
}

function ChooseReferrer({ navigation, customerId }) {
  const { businessId } = useAccount();
  const { data: customer } = useDocument(getCustomerPath(businessId, customerId));
  const { data: storedAnswer } = useDocument(getAnswerPath(businessId, customerId));
  const operation = useOperation("addReferralAnswer");
  const [referrer, setReferrer] = useState(null);
  const [typedText, setTypedText] = useState("");
  const [isSaved, setIsSaved] = useState(false);
  const firstName = customer ? getFirstName(customer.name) : "this customer";

  function changeText(text) {
    setTypedText(text.trim());
    setReferrer(null);
  }

  function closeAfterSave() {
    setIsSaved(true);
    navigation.goBack();
  }

  function saveAnswer() {
    const answer = referrer ? { referrerCustomerId: referrer.id } : { referrerText: typedText };
    const options = { successMessage: "Answer recorded", onSuccess: closeAfterSave };
    operation.execute({ customerId, ...answer }, options);
  }

  if (storedAnswer && !operation.isPending && !isSaved) {
    return (
      <Screen {...SCREEN_PROPS} scroll>
        <Notice
          title={`${firstName} has answered`}
          message={`Sent by ${formatReferrer(storedAnswer)}. Each customer answers once.`}
          action={{
            label: "Choose another customer",
            onPress: () => navigation.setParams({ customerId: undefined }),
          }}
        />
      </Screen>
    );
  }

  const answerText = truncateText(referrer?.name ?? typedText, MAX_BUTTON_TEXT_LENGTH);
  const footer = (referrer || typedText !== "") && (
    <Stack gap="sm">
      <OperationNotice operation={operation} />
      <OperationButton
        operation={operation}
        variant={referrer ? "primary" : "tonal"}
        label={referrer ? `Save: sent by ${answerText}` : `Save “${answerText}” as the answer`}
        onPress={saveAnswer}
      />
    </Stack>
  );

  return (
    <Screen {...SCREEN_PROPS} raisedFooter footer={footer}>
      <CustomerPicker
        intro={
          <Section
            title={`Who sent ${firstName}?`}
            description="Pick a customer, or type where they heard of you."
          />
        }
        searchLabel="A name or a place"
        onSearchTextChange={changeText}
        excludedId={customerId}
        selectedId={referrer?.id}
        onSelect={setReferrer}
        empty={{ title: "No other customers yet", message: "Type the answer in their words." }}
        noMatch={{
          icon: "chatbubble-ellipses-outline",
          title: "Not one of your customers",
          message: "Save the answer as typed. You can match it to a customer later.",
        }}
      />
    </Screen>
  );
}

/** Records an answer given aloud. Without the param `customerId`, it first asks whose it is. */
export default function RecordAnswer({ navigation, route }) {
  const customerId = route.params?.customerId;
  return customerId ? (
    <ChooseReferrer key={customerId} navigation={navigation} customerId={customerId} />
  ) : (
    <ChooseCustomer navigation={navigation} />
  );
}
