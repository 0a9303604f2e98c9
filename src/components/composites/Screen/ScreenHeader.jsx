import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { useAccount } from "../../../store/hooks/useAccount";
import { openHelp, openSwitcher } from "../../../store/overlaySlice";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import Icon from "../../primitives/Icon";
import Row from "../../primitives/Row";
import Stack from "../../primitives/Stack";
import Text from "../../primitives/Text";
import Touchable from "../../primitives/Touchable";
import HeaderButton from "./HeaderButton";
import { createStyles, getSideInsetStyle } from "./styles";
import { useScreenInsets } from "./useScreenInsets";

const BACK_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
};

// `canGoBack()` describes the whole navigator, so it is also true for a covered first screen.
function useGoBack() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = route ? navigation.getState() : null;
  const hasPreviousScreen = state?.type === "stack" && state.routes[0].key !== route.key;
  return hasPreviousScreen ? () => navigation.goBack() : null;
}

export default function ScreenHeader({
  title,
  backIcon = "back",
  onBack,
  actions = [],
  maxWidth,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  const dispatch = useDispatch();
  const { isSignedIn, accountName } = useAccount();
  const goBack = useGoBack();
  const handleBack = onBack ?? goBack;

  return (
    <View style={[getSideInsetStyle(insets), { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header, { maxWidth }]}>
        <Row gap="none" style={styles.headerRow}>
          {handleBack ? <HeaderButton {...BACK_BUTTONS[backIcon]} onPress={handleBack} /> : null}
          <Stack fill gap="none" style={[styles.titles, handleBack && styles.titlesAfterButton]}>
            {title ? (
              <Text variant="title" tone="onGradient" role="heading" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            {isSignedIn ? (
              <Touchable
                feedback="opacity"
                aria-label={`Switch account, ${accountName}`}
                onPress={() => dispatch(openSwitcher())}
                style={styles.accountButton}
              >
                <Text
                  variant="caption"
                  weight="medium"
                  tone="onGradient"
                  numberOfLines={1}
                  style={styles.accountName}
                >
                  {accountName}
                </Text>
                <Icon name="chevron-down" tone="onGradient" size={14} />
              </Touchable>
            ) : null}
          </Stack>
          {actions.filter(Boolean).map((action) => (
            <HeaderButton key={action.label} {...action} />
          ))}
          <HeaderButton icon="help" label="Help" onPress={() => dispatch(openHelp())} />
        </Row>
        {children}
      </View>
    </View>
  );
}
