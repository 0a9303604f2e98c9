import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useAppTheme } from "../../../utils/useAppTheme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Field from "../Field";
import { createBoxStyles } from "../Field/styles";
import Row from "../Row";
import Text from "../Text";

const NUMERIC_PROPS = { keyboardType: "number-pad", autoComplete: "one-time-code" };
const ALPHANUMERIC_PROPS = {
  keyboardType: "ascii-capable",
  autoCapitalize: "characters",
  autoComplete: "off",
};

/** One real input lies over the boxes, so that paste, autofill and screen readers work. */
export default function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  length = 6,
  alphanumeric = false,
  error,
  hint,
  disabled = false,
  ...inputProps
}) {
  const { dark } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const boxStyles = useThemedStyles(createBoxStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1;

  // The input has no maxLength, which would cut a pasted "123 456" before the space is removed.
  function handleChangeText(text) {
    const code = text
      .toUpperCase()
      .replace(alphanumeric ? /[^A-Z0-9]/g : /\D/g, "")
      .slice(0, length);
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <Field error={error} hint={hint}>
      <View style={styles.frame}>
        <Row aria-hidden gap="sm">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.cell,
                index === activeIndex && boxStyles.focused,
                error && boxStyles.invalid,
                disabled && boxStyles.disabled,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-disabled={disabled}
          accessibilityHint={error || hint}
          value={value}
          readOnly={disabled}
          caretHidden
          autoCorrect={false}
          keyboardAppearance={dark ? "dark" : "light"}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...(alphanumeric ? ALPHANUMERIC_PROPS : NUMERIC_PROPS)}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

function createStyles({ colors }) {
  return {
    frame: { maxWidth: 420 },
    cell: { flex: 1, justifyContent: "center", paddingLeft: 0 },
    input: {
      ...StyleSheet.absoluteFill,
      color: colors.transparent,
      // The text is narrower than a finger, so a press puts the hidden cursor at its end.
      fontSize: 1,
      // iOS delivers no touches, and so no paste menu, to a view below 0.01 opacity.
      opacity: 0.02,
    },
  };
}
