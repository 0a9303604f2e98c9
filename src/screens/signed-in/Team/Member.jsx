import Screen from "../../../components/composites/Screen";
import MembershipDetail from "./MembershipDetail";

export default function Member({ navigation, route }) {
  const { membershipId } = route.params;

  // The user may have left the screen while the removal was running.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title="Team member" width="form">
      <MembershipDetail key={membershipId} membershipId={membershipId} onRemoved={closeScreen} />
    </Screen>
  );
}
