import { Image } from "expo-image";
import {
  CONTENT_TYPE_TILES,
  formatContentCaption,
  getDealActionLabel,
} from "sentby-functions/contracts/contentLabels.js";
import Strong from "../../../components/primitives/Strong";
import ListRow from "../../../components/composites/ListRow";
import Card from "../../../components/primitives/Card";
import IconTile from "../../../components/primitives/IconTile";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { createStyles } from "./styles";

function getCaption(content, timeZone, now = Date.now()) {
  return formatContentCaption({ ...content, publishAt: content.publishAt ?? now }, timeZone, now);
}

/** Draws `content` as the public page does. A deal's photo, text and terms are on its own page. */
export default function ContentPreview({ content }) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = useAccount();
  const { type, title, body, photoUrl, dealTerms } = content;
  const isDeal = type === "deal";
  const actionLabel = isDeal ? getDealActionLabel(content) : null;

  const details = (
    <>
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} alt="Photo" contentFit="cover" style={styles.photo} />
      ) : null}
      {body ? <Text>{body}</Text> : null}
      {dealTerms ? (
        <Text variant="caption" tone="secondary">
          <Strong tone="secondary">Terms:</Strong> {dealTerms}
        </Text>
      ) : null}
    </>
  );

  return (
    <Stack>
      <Card>
        <ListRow
          padded={false}
          leading={<IconTile {...CONTENT_TYPE_TILES[type]} />}
          title={title}
          subtitle={getCaption(content, timeZone)}
          trailing={
            actionLabel && (
              <Text variant="strong" tone="primary">
                {actionLabel}
              </Text>
            )
          }
        />
        {isDeal ? null : details}
      </Card>
      {isDeal && (photoUrl || body || dealTerms) ? (
        <>
          <Text variant="label" tone="secondary">
            When they open the deal
          </Text>
          <Card>{details}</Card>
        </>
      ) : null}
    </Stack>
  );
}
