/** Closes the screens above the tabs and opens the tab `tabName`. */
export function navigateToTab(navigation, tabName, params) {
  navigation.navigate("Tabs", { screen: tabName, params }, { pop: true });
}
