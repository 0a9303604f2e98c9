import { useDispatch, useSelector } from "react-redux";
import { formatContact, getContacts } from "sentby-functions/contracts/contacts.js";
import Sheet from "../../../components/composites/Sheet";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { closeSwitcher } from "../../../store/overlaySlice";
import AccountList from "./AccountList";
import { useAccountListPrefetch } from "./queries";
import SignOutButton from "./SignOutButton";

export default function AccountSwitcherSheet() {
  const dispatch = useDispatch();
  const isOpen = useSelector(({ overlay }) => overlay.isSwitcherOpen);
  const { user, countryCode } = useAccount();
  useAccountListPrefetch();

  return (
    <Sheet
      visible={isOpen}
      title="Switch account"
      subtitle={user && `Signed in as ${formatContact(getContacts(user).at(-1), countryCode)}`}
      onClose={() => dispatch(closeSwitcher())}
    >
      {user?.displayName ? (
        <AccountList />
      ) : (
        <>
          <Notice message="Your accounts show here once you’ve finished signing in." />
          <SignOutButton />
        </>
      )}
    </Sheet>
  );
}
