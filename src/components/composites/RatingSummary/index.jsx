import { StyleSheet } from "react-native";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { STAR_VALUES, summarizeRatings } from "sentby-functions/contracts/ratings.js";
import Card from "../../primitives/Card";
import ProgressBar from "../../primitives/ProgressBar";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";
import Stars from "../../primitives/Stars";
import Text from "../../primitives/Text";

const DESCENDING_STARS = [...STAR_VALUES].reverse();

/** `starCounts` maps a star value to its number of reviews. */
export default function RatingSummary({ starCounts }) {
  const { reviewCount, average } = summarizeRatings(starCounts ?? {});
  const getCount = (stars) => starCounts?.[stars] ?? 0;
  const histogramLabel = DESCENDING_STARS.map(
    (stars) => `${formatCount(stars, "star")}: ${formatCount(getCount(stars), "review")}`,
  ).join(", ");

  return (
    <Card>
      <Row gap="lg" wrap justify="center">
        <Stack gap="none" align="center">
          <Text variant="display" style={styles.average}>
            {reviewCount > 0 ? average.toFixed(1) : "–"}
          </Text>
          <Stars value={average} size={15} />
          <Text variant="caption" tone="secondary">
            {formatCount(reviewCount, "review")}
          </Text>
        </Stack>
        <Stack
          accessible
          role="img"
          aria-label={histogramLabel}
          gap="none"
          style={styles.histogram}
        >
          {DESCENDING_STARS.map((stars) => (
            <Row key={stars} gap="sm">
              <Text variant="small" weight="regular" tone="secondary" style={styles.starValue}>
                {stars}
              </Text>
              <ProgressBar
                tone="star"
                progress={reviewCount > 0 ? getCount(stars) / reviewCount : 0}
                style={styles.bar}
              />
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { fontSize: 38, lineHeight: 44 },
  histogram: { flexGrow: 1, flexBasis: 120 },
  starValue: { fontVariant: ["tabular-nums"] },
  bar: { flex: 1 },
});
