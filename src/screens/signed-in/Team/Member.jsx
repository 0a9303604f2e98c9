import { isInvitation } from "sentby-functions/contracts/team.js";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import MembershipDetail from "./MembershipDetail";
import { getMembershipPath } from "./queries";

export default function Member({ navigation, route }) {
  const { membershipId } = route.params;
  const { businessId } = useAccount();
  const { data: membership } = useDocument(getMembershipPath(businessId, membershipId));
  const title = membership && isInvitation(membership) ? "Invitation" : "Team member";

  // The user may have left the screen while the removal was running.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={title} width="form">
      <MembershipDetail key={membershipId} membershipId={membershipId} onRemoved={closeScreen} />
    </Screen>
  );
}
