import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Stack from "../../primitives/Stack";
import { useScrollProps } from "../Screen/useScrollProps";

/** The padded, keyboard-aware scroll of a screen or of a detail pane. */
export default function ScrollBody({ gap, children }) {
  return (
    <KeyboardAwareScrollView style={styles.scroll} {...useScrollProps()}>
      <Stack gap={gap} style={styles.content}>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, content: { flexGrow: 1 } });
