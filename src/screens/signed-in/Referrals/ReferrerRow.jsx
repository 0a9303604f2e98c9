import { capitalizeText, formatCount } from "sentby-functions/contracts/formatting.js";
import { needsThanks } from "sentby-functions/contracts/referrals.js";
import { getSelectedRowStyle } from "../../../components/composites/ListRow/styles";
import Avatar from "../../../components/primitives/Avatar";
import Badge from "../../../components/primitives/Badge";
import Icon from "../../../components/primitives/Icon";
import IconTile from "../../../components/primitives/IconTile";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import Touchable from "../../../components/primitives/Touchable";
import { useAppTheme } from "../../../utils/useAppTheme";
import ReferrerBar from "./ReferrerBar";
import { styles } from "./styles";

/** A tally's row in a ranking by `countField`. `topTally` is the first row, and scales the bars. */
export default function ReferrerRow({
  row: tally,
  topTally,
  countField,
  selected,
  onSelect,
  style,
}) {
  const theme = useAppTheme();
  const isCustomer = tally.referrerCustomerId !== null;
  const name = isCustomer ? tally.referrerName : capitalizeText(tally.referrerName);
  const count = tally[countField];
  const isTop = tally.id === topTally.id;
  const isUnthanked = needsThanks(tally);
  const labelParts = [
    name,
    formatCount(count, "referral"),
    isTop && "top referrer",
    isUnthanked && "not thanked yet",
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-selected={selected || undefined}
      onPress={() => onSelect(tally)}
      style={[styles.referrerRow, selected && getSelectedRowStyle(theme), style]}
    >
      {isCustomer ? (
        <Avatar name={name} />
      ) : (
        <IconTile round icon="chatbubble-ellipses-outline" tone="neutral" />
      )}
      <Stack fill gap="sm">
        <Row gap="sm">
          <Row fill wrap gap="xs" justify="space-between">
            <Row gap="xs" style={styles.shrinking}>
              <Text variant="strong" style={styles.shrinking}>
                {name}
              </Text>
              {isTop ? <Icon name="trophy" tone="star" size={15} /> : null}
            </Row>
            {isUnthanked ? <Badge label="Not thanked" style={styles.thanksBadge} /> : null}
          </Row>
          <Text variant="strong" weight="bold">
            {count.toLocaleString("en-US")}
          </Text>
        </Row>
        <ReferrerBar fraction={count / topTally[countField]} isHighlighted={isTop} />
      </Stack>
    </Touchable>
  );
}
