import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../../utils/useAnnouncement";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import IconButton from "../../primitives/IconButton";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";
import Text from "../../primitives/Text";
import { createStyles } from "./styles";
import { useFocusedFieldScroll } from "./useFocusedFieldScroll";
import { useSheetDrag } from "./useSheetDrag";

export default function SheetPanel({
  title,
  subtitle,
  padded = true,
  footer,
  isDialog,
  onClose,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useSheetDrag({ isEnabled: !isDialog, onClose });
  const scrollProps = useFocusedFieldScroll();
  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.panel, isDialog ? styles.dialog : { paddingBottom: insets.bottom }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {isDialog ? null : <View style={styles.handle} />}
          <Row gap="sm" align="flex-start" style={styles.titleRow}>
            <Stack fill gap="none" style={styles.titles}>
              <Text variant="section" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, padded && styles.padded]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}
