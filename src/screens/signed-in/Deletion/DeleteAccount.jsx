import { useIsFocused } from "@react-navigation/native";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import SkeletonList from "../../../components/composites/SkeletonList";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperationQuery } from "../../../store/hooks/useOperationQuery";
import ConsequenceList from "./ConsequenceList";
import OwnedBusinessCard from "./OwnedBusinessCard";

const CONSEQUENCES = [
  {
    icon: "trash-outline",
    tone: "error",
    title: "Your account is deleted",
    subtitle: "Sign-in details, follows, notifications and problem reports",
  },
  {
    icon: "people-outline",
    tone: "error",
    title: "You leave every team",
    subtitle: "To come back, you’ll need a new invitation",
  },
  {
    icon: "storefront-outline",
    tone: "neutral",
    title: "Businesses keep their records",
    subtitle: "Such as your reviews and the work you did for them",
  },
];

const OWNER_HINT = "A business needs an owner. Add another one, or delete the business first.";

function renderOwnedBusinesses({ businesses }) {
  if (businesses.length === 0) return null;
  return (
    <>
      <Notice tone="warning" message={OWNER_HINT} />
      {businesses.map((business) => (
        <OwnedBusinessCard key={business.businessId} business={business} />
      ))}
    </>
  );
}

/** `useAccountSync` signs out once the user's document is gone. */
export default function DeleteAccount() {
  const { user } = useAccount();
  // Following the focus reloads the list after the user has added an owner in Team.
  const query = useOperationQuery("listSoleOwnedBusinesses", useIsFocused() ? {} : null);
  const operation = useConfirmedOperation("deleteAccount");
  const isSoleOwner = query.data?.businesses.length > 0;

  function deleteAccount() {
    const dialog = {
      title: `Delete ${user.displayName}’s account?`,
      message: "You’ll be signed out on every device. This can’t be undone.",
      confirmLabel: "Delete forever",
      destructive: true,
    };
    operation.confirmAndExecute(dialog, {}, { successMessage: "Your account was deleted" });
  }

  const footer = (
    <Stack gap="sm">
      <OperationNotice operation={operation} />
      <OperationButton
        operation={operation}
        variant="destructive"
        label="Delete my account"
        disabled={!query.data || isSoleOwner}
        hint={isSoleOwner ? OWNER_HINT : undefined}
        onPress={deleteAccount}
      />
    </Stack>
  );

  return (
    <Screen title="Delete account" width="form" footer={footer}>
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={1} />}>
        {renderOwnedBusinesses}
      </QueryBoundary>
      <Section title="This can’t be undone">
        <ConsequenceList consequences={CONSEQUENCES} />
      </Section>
    </Screen>
  );
}
