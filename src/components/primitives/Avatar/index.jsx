import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { getAvatarTone, getInitials } from "sentby-functions/contracts/names.js";
import { useAppTheme } from "../../../utils/useAppTheme";
import Text from "../Text";

/** The initials stay under the image, so they show while it loads and when it cannot. */
export default function Avatar({ name, imageUrl, size = 40, square = false }) {
  const { tones, radius } = useAppTheme();
  const tone = getAvatarTone(name);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: square ? size * 0.28 : radius.pill,
    backgroundColor: tones[tone].container,
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <Text
        tone={tone}
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name ?? "")}
      </Text>
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl }}
          contentFit="cover"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
