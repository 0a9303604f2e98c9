import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { REDEMPTION_CODE_LENGTH } from "sentby-functions/contracts/redemptionCodes.js";
import Section from "../../../components/composites/Section";
import Card from "../../../components/primitives/Card";
import CodeInput from "../../../components/primitives/CodeInput";
import { getBlockerProps } from "../../../store/getBlockerProps";
import FoundCodeSheet from "./FoundCodeSheet";
import LookupProgress from "./LookupProgress";
import { useCodeLookup } from "./useCodeLookup";

export default function CodeEntryCard() {
  const navigation = useNavigation();
  const lookup = useCodeLookup();
  const [code, setCode] = useState("");
  const { operation } = lookup;

  function changeCode(text) {
    // The input stays enabled during a lookup, since disabling it would close the keyboard.
    if (operation.isPending) return;
    operation.reset();
    setCode(text);
  }

  function finishLookup() {
    lookup.clearRedemption();
    setCode("");
  }

  const scanAction = {
    label: "Scan",
    icon: "scan-outline",
    ...getBlockerProps(operation.blocker),
    onPress: () => navigation.navigate("ScanCode"),
  };

  return (
    <Card>
      <Section title="Enter a customer’s code" action={scanAction}>
        <CodeInput
          alphanumeric
          label="Customer’s code"
          length={REDEMPTION_CODE_LENGTH}
          value={code}
          disabled={Boolean(operation.blocker)}
          onChangeText={changeCode}
          onComplete={lookup.findCode}
        />
      </Section>
      <LookupProgress operation={operation} />
      <FoundCodeSheet lookup={lookup} onClose={finishLookup} onDecided={finishLookup} />
    </Card>
  );
}
