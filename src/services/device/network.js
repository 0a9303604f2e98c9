import NetInfo from "@react-native-community/netinfo";

export const network = {
  subscribe(listener) {
    // Both fields are null until NetInfo knows them, which does not mean offline.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
};
