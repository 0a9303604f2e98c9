import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Rect } from "react-native-svg";
import Icon from "../../../components/primitives/Icon";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAppTheme } from "../../../utils/useAppTheme";
import { CHANNEL_ICONS } from "../Requests/requestLabels";
import ChartCanvas from "./ChartCanvas";
import { formatAnswerRate } from "./monthlySeries";
import { styles } from "./styles";
import { useGrowProgress } from "./useGrowProgress";

const BAR_HEIGHT = 12;
const CHANNEL_NAMES = { sms: "Text", email: "Email", qr: "QR code" };

const AnimatedRect = Animated.createAnimatedComponent(Rect);

function StageBar({ width, color }) {
  const progress = useGrowProgress();
  const animatedProps = useAnimatedProps(() => ({ width: width * progress.get() }));
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      height={BAR_HEIGHT}
      rx={BAR_HEIGHT / 2}
      fill={color}
    />
  );
}

/** One channel's stages, drawn over each other as shares of what was sent. */
export default function ChannelFunnel({ counts }) {
  const { colors } = useAppTheme();
  const name = CHANNEL_NAMES[counts.channel];
  const stages = Object.entries({
    sent: colors.border,
    opened: colors.primaryMuted,
    answered: colors.primary,
  }).map(([stageName, color]) => ({
    color,
    text: `${counts[stageName].toLocaleString("en-US")} ${stageName}`,
    share: counts[stageName] / counts.sent,
  }));
  const label = `${name}: ${stages.map(({ text }) => text).join(", ")}`;

  return (
    <Stack gap="sm">
      <Row accessible gap="sm">
        <Icon name={CHANNEL_ICONS[counts.channel]} tone="secondary" size={18} />
        <Text variant="strong" style={styles.title}>
          {name}
        </Text>
        <Text variant="strong" tone="primary">
          {formatAnswerRate(counts)}
        </Text>
      </Row>
      <ChartCanvas label={label} minHeight={BAR_HEIGHT}>
        {({ width }) =>
          stages.map(({ color, share }) => (
            <StageBar key={color} width={width * share} color={color} />
          ))
        }
      </ChartCanvas>
      <Row aria-hidden wrap gap="sm">
        {stages.map(({ color, text }) => (
          <Row key={color} gap="xs">
            <View style={[styles.legendDot, { backgroundColor: color }]} />
            <Text variant="caption" tone="secondary">
              {text}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}
