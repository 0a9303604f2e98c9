import { StyleSheet } from "react-native";
import { spacing } from "../../../utils/theme";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Field from "../Field";
import { createBoxStyles } from "../Field/styles";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";

/** A field that shows a chosen value and opens a picker when pressed. */
export default function PickerField({
  label,
  valueLabel,
  placeholder = "Choose",
  icon,
  onPress,
  onClear,
  disabled = false,
  ...fieldProps
}) {
  const boxStyles = useThemedStyles(createBoxStyles);
  const isClearable = Boolean(onClear && valueLabel && !disabled);
  return (
    <Field label={label} {...fieldProps}>
      <Row
        gap="none"
        style={[
          boxStyles.box,
          styles.box,
          fieldProps.error && boxStyles.invalid,
          disabled && boxStyles.disabled,
        ]}
      >
        <Touchable
          feedback="opacity"
          aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
          accessibilityHint={fieldProps.error || fieldProps.hint}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          {icon ? <Icon name={icon} tone="secondary" /> : null}
          <Text tone={valueLabel ? "default" : "secondary"} style={styles.value}>
            {valueLabel || placeholder}
          </Text>
          {isClearable ? null : <Icon name="chevron-down" tone="secondary" size={18} />}
        </Touchable>
        {isClearable ? (
          <IconButton icon="close-circle-outline" label={`Clear ${label}`} onPress={onClear} />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingLeft: 0 },
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
});
