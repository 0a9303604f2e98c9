import { getFirstName } from "sentby-functions/contracts/names.js";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import AccountList from "./AccountList";
import SignOutButton from "./SignOutButton";

export default function AccountPicker() {
  const { user } = useAccount();
  return (
    <Screen title={`Hi, ${getFirstName(user.displayName)}`} width="form">
      <AccountList />
      <SignOutButton />
    </Screen>
  );
}
