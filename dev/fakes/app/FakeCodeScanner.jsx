import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";

import { useServices } from "../../../src/services/ServicesContext";

/** Submitting the field stands for holding a QR code with that text in front of the camera. */
export default function FakeCodeScanner({ onScan, style }) {
  const { camera } = useServices();
  const { colors } = useTheme();
  const [text, setText] = useState("");

  useEffect(() => camera.assertGranted(), [camera]);

  // The camera reports a code on every frame that shows it, never only once.
  function scanCode() {
    onScan(text);
    onScan(text);
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.qrForeground }, style]}>
      <TextInput
        mode="outlined"
        accessibilityLabel="Scanned text"
        placeholder="Scanned text"
        value={text}
        onChangeText={setText}
        onSubmitEditing={scanCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { justifyContent: "center", padding: 24 },
});
