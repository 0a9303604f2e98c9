import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Text from "../../../components/primitives/Text";
import { useServices } from "../../../services/ServicesContext";
import { useIsRouteFocused } from "../../../utils/useIsRouteFocused";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import FoundCodeSheet from "./FoundCodeSheet";
import LookupProgress from "./LookupProgress";
import { createStyles } from "./styles";
import { useCodeLookup } from "./useCodeLookup";

export default function Viewfinder() {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { CodeScanner } = useServices();
  const isFocused = useIsRouteFocused();
  const lookup = useCodeLookup();
  const lastTextRef = useRef(null);
  const { operation } = lookup;

  // The camera reports a code on every frame that shows it.
  function handleScan(text) {
    if (text === lastTextRef.current || operation.isPending || operation.blocker) return;
    lastTextRef.current = text;
    lookup.findCode(text);
  }

  function resumeScanning() {
    lastTextRef.current = null;
    lookup.clearRedemption();
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {isFocused && !lookup.redemption ? (
          <CodeScanner onScan={handleScan} style={StyleSheet.absoluteFill} />
        ) : null}
        <View style={styles.target} />
      </View>
      <LookupProgress operation={operation} />
      <Text tone="secondary" align="center">
        Point the camera at the QR code on the customer’s phone.
      </Text>
      <FoundCodeSheet
        lookup={lookup}
        onClose={resumeScanning}
        onDecided={() => navigation.goBack()}
      />
    </>
  );
}
