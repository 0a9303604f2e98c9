import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useAppTheme } from "../../../utils/useAppTheme";

const QUIET_ZONE_RATIO = 0.09;

/** `size` is the width of the whole card. */
export default function QrCode({ value, size = 280, label = "QR code" }) {
  const { colors, radius } = useAppTheme();
  const padding = Math.round(size * QUIET_ZONE_RATIO);
  const cardStyle = {
    alignSelf: "center",
    padding,
    borderRadius: radius.sheet,
    backgroundColor: colors.qrBackground,
  };
  return (
    <View accessible role="img" aria-label={label} style={cardStyle}>
      <QRCode
        value={value}
        size={size - 2 * padding}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}
