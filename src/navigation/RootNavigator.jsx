import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";
import DialogHost from "../components/composites/DialogHost";
import AccountLoading from "../screens/shared/AccountLoading";
import { useServices } from "../services/ServicesContext";
import { useAccount } from "../store/hooks/useAccount";
import { useAccountSync } from "../store/hooks/useAccountSync";
import { usePushMessages } from "../store/hooks/usePushMessages";
import { recordRoute } from "../store/routeHistorySlice";
import { clearInitialRoute } from "../store/sessionSlice";
import { useAppTheme } from "../utils/useAppTheme";
import { useThemedStyles } from "../utils/useThemedStyles";
import AreaNavigator from "./AreaNavigator";
import { getArea } from "./getArea";
import Overlays from "./Overlays";
import { createStyles } from "./styles";

function buildInitialState({ initialRouteName: name, initialRouteParams: params }) {
  return name ? { routes: [{ name: "Tabs" }, { name, params }] } : undefined;
}

export default function RootNavigator({ navigationRef: providedNavigationRef }) {
  const { splashScreen } = useServices();
  const theme = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const dispatch = useDispatch();
  const ownNavigationRef = useNavigationContainerRef();
  const navigationRef = providedNavigationRef ?? ownNavigationRef;
  const screenRef = useRef(null);
  const account = useAccount();
  const session = useSelector((state) => state.session);
  const loadingQuery = useAccountSync();
  const area = getArea(account);
  usePushMessages();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  function recordCurrentRoute() {
    const routeName = navigationRef.getCurrentRoute()?.name;
    if (routeName) dispatch(recordRoute(routeName));
  }

  function handleReady() {
    recordCurrentRoute();
    dispatch(clearInitialRoute());
  }

  // A new key discards every screen of the previous account in the same render as the switch.
  const accountKey = [account.userId, account.businessId, loadingQuery ? "loading" : area].join();

  return (
    <View ref={screenRef} collapsable={false} style={styles.root}>
      <NavigationContainer
        key={accountKey}
        ref={navigationRef}
        theme={theme.navigation}
        initialState={area === "business" ? buildInitialState(session) : undefined}
        onReady={handleReady}
        onStateChange={recordCurrentRoute}
      >
        <Portal.Host>
          <DialogHost>
            {loadingQuery ? <AccountLoading query={loadingQuery} /> : <AreaNavigator area={area} />}
            <Overlays screenRef={screenRef} isAccountLoading={loadingQuery !== null} />
          </DialogHost>
        </Portal.Host>
      </NavigationContainer>
    </View>
  );
}
