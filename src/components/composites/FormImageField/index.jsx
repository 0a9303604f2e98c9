import { Image } from "expo-image";
import { useState } from "react";
import { useServices } from "../../../services/ServicesContext";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Button from "../../primitives/Button";
import ButtonRow from "../../primitives/ButtonRow";
import Field from "../../primitives/Field";
import IconButton from "../../primitives/IconButton";
import IconTile from "../../primitives/IconTile";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";
import { useFormField } from "../Form/useFormField";

export const SQUARE_IMAGE_DIMENSION = 512;
const WIDE_IMAGE_DIMENSION = 1280;
const SQUARE_SIZE = 72;

/** The value is null, `{ uri }` for a stored image, or `{ uri, base64 }` for a newly picked one. */
export default function FormImageField({ name, label, square = false, ...fieldProps }) {
  const styles = useThemedStyles(createStyles);
  const { imagePicker } = useServices();
  const { value, onChange, error } = useFormField(name);
  const [isPicking, setIsPicking] = useState(false);
  const [pickError, setPickError] = useState(null);
  const maxDimension = square ? SQUARE_IMAGE_DIMENSION : WIDE_IMAGE_DIMENSION;
  const noun = label.toLowerCase();

  async function pickImage() {
    setIsPicking(true);
    setPickError(null);
    try {
      const image = await imagePicker.pickImage({ maxDimension, isSquare: square });
      if (image) onChange(image);
    } catch {
      setPickError("We couldn’t open that picture. Try another one.");
    }
    setIsPicking(false);
  }

  const Layout = square ? Row : Stack;
  return (
    <Field label={label} error={pickError ?? error} {...fieldProps}>
      <Layout>
        {value ? (
          <Image
            source={{ uri: value.uri }}
            alt={`${label} preview`}
            contentFit="cover"
            style={[styles.image, square ? styles.square : styles.wide]}
          />
        ) : null}
        {!value && square ? <IconTile icon="image-outline" size={SQUARE_SIZE} /> : null}
        <ButtonRow style={square && styles.squareButtons}>
          <Button
            variant="tonal"
            icon={square ? undefined : "image-outline"}
            label={value ? `Change ${noun}` : `Add ${noun}`}
            loading={isPicking}
            onPress={pickImage}
          />
          {value ? (
            <IconButton
              variant="danger"
              icon="trash-outline"
              label={`Remove ${noun}`}
              onPress={() => onChange(null)}
            />
          ) : null}
        </ButtonRow>
      </Layout>
    </Field>
  );
}

function createStyles({ colors, radius }) {
  return {
    image: { borderRadius: radius.control, backgroundColor: colors.border },
    square: { width: SQUARE_SIZE, height: SQUARE_SIZE },
    wide: { width: "100%", aspectRatio: 16 / 9 },
    squareButtons: { flex: 1 },
  };
}
