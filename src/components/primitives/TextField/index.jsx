import { useState } from "react";
import { TextInput, View } from "react-native";
import { useAppTheme } from "../../../utils/useAppTheme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Field from "../Field";
import { createBoxStyles } from "../Field/styles";
import Icon from "../Icon";
import Text from "../Text";

const COUNTER_THRESHOLD = 0.75;

/** `maxLength` drives the counter only: truncating would silently drop the end of pasted text. */
export default function TextField({
  label,
  hideLabel = false,
  optional,
  error,
  hint,
  icon,
  trailing,
  maxLength,
  multiline = false,
  disabled = false,
  value,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, dark } = useAppTheme();
  const styles = useThemedStyles(createBoxStyles);
  const [isFocused, setIsFocused] = useState(false);
  const length = value?.length ?? 0;
  const hasCounter = maxLength > 0 && (multiline || length >= maxLength * COUNTER_THRESHOLD);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  const counter = hasCounter ? (
    <Text
      variant="caption"
      tone={length > maxLength ? "error" : "secondary"}
      aria-label={`${length} of ${maxLength} characters`}
    >
      {length}/{maxLength}
    </Text>
  ) : null;

  return (
    <Field
      label={hideLabel ? null : label}
      optional={optional}
      error={error}
      hint={hint}
      counter={counter}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} tone="secondary" /> : null}
        <TextInput
          aria-label={label}
          aria-disabled={disabled}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          readOnly={disabled}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? "dark" : "light"}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
