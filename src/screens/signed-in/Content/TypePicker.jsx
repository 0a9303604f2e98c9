import { CONTENT_TYPE_LABELS, CONTENT_TYPES } from "sentby-functions/contracts/content.js";
import { CONTENT_TYPE_TILES } from "sentby-functions/contracts/contentLabels.js";
import Card from "../../../components/primitives/Card";
import Field from "../../../components/primitives/Field";
import IconTile from "../../../components/primitives/IconTile";
import Row from "../../../components/primitives/Row";
import Text from "../../../components/primitives/Text";
import { useFormField } from "../../../components/composites/Form/useFormField";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

export default function TypePicker() {
  const styles = useThemedStyles(createStyles);
  const { value, onChange, error } = useFormField("type");
  return (
    <Field error={error}>
      <Row wrap gap="sm" role="radiogroup" aria-label="Type">
        {CONTENT_TYPES.map((type) => (
          <Card
            key={type}
            role="radio"
            aria-label={CONTENT_TYPE_LABELS[type]}
            aria-checked={type === value}
            aria-selected={undefined}
            padded={false}
            selected={type === value}
            style={styles.typeOption}
            onPress={() => onChange(type)}
          >
            <IconTile {...CONTENT_TYPE_TILES[type]} />
            <Text variant="label" tone={type === value ? "primary" : "secondary"}>
              {CONTENT_TYPE_LABELS[type]}
            </Text>
          </Card>
        ))}
      </Row>
    </Field>
  );
}
