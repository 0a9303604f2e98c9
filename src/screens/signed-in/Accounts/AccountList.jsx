import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { CATEGORY_LABELS } from "sentby-functions/contracts/categories.js";
import { ROLE_LABELS } from "sentby-functions/contracts/team.js";
import EmptyState from "../../../components/composites/EmptyState";
import { useConfirmDiscard } from "../../../components/composites/Form/editedForms";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Section from "../../../components/composites/Section";
import SkeletonList from "../../../components/composites/SkeletonList";
import Avatar from "../../../components/primitives/Avatar";
import IconTile from "../../../components/primitives/IconTile";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { closeSwitcher } from "../../../store/overlaySlice";
import { selectAccount } from "../../../store/sessionSlice";
import AccountRow from "./AccountRow";
import InvitationCard from "./InvitationCard";
import { useAccountList } from "./queries";

const AVATAR_SIZE = 44;

/** The content of the account picker and of the header's switcher. It refreshes on mount. */
export default function AccountList() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmDiscard = useConfirmDiscard();
  const { user, businessId: currentBusinessId, membership, business, isPersonal } = useAccount();
  const query = useAccountList();
  const offlineProps = useOfflineProps();
  // Until the chosen business has loaded, no navigator is mounted.
  const canNavigate = !currentBusinessId || Boolean(business && membership);

  const isCurrentAccount = (businessId) =>
    businessId ? businessId === currentBusinessId : isPersonal;

  async function switchAccount(businessId) {
    if (isCurrentAccount(businessId)) dispatch(closeSwitcher());
    else if (await confirmDiscard()) dispatch(selectAccount({ businessId }));
  }

  async function openCreateBusiness() {
    if (!(await confirmDiscard())) return;
    dispatch(closeSwitcher());
    navigation.navigate("CreateBusiness");
  }

  function renderInvitations(invitations) {
    return (
      <Section title="Invitations">
        {invitations.map((invitation) => (
          <InvitationCard
            key={invitation.businessId}
            invitation={invitation}
            onAccepted={() => dispatch(selectAccount({ businessId: invitation.businessId }))}
            onDeclined={query.retry}
          />
        ))}
      </Section>
    );
  }

  function renderBusinesses(businesses) {
    return (
      <ListCard>
        {businesses.map(({ businessId, name, logoUrl, role, category }) => (
          <AccountRow
            key={businessId}
            leading={<Avatar square name={name} imageUrl={logoUrl} size={AVATAR_SIZE} />}
            title={name}
            subtitle={`${ROLE_LABELS[role]} · ${CATEGORY_LABELS[category]}`}
            isCurrent={isCurrentAccount(businessId)}
            onPress={() => switchAccount(businessId)}
          />
        ))}
        {canNavigate ? (
          <ListRow
            leading={
              <IconTile
                icon="add"
                tone={offlineProps.disabled ? "neutral" : "primary"}
                size={AVATAR_SIZE}
              />
            }
            title="Create business"
            titleTone={offlineProps.disabled ? "secondary" : "primary"}
            {...offlineProps}
            onPress={openCreateBusiness}
          />
        ) : null}
      </ListCard>
    );
  }

  const emptyState = (
    <EmptyState
      icon="storefront-outline"
      title="Set up your business"
      message="It takes a minute. Then you can ask for reviews and see who sends you customers."
      action={{ ...offlineProps, label: "Create business", onPress: openCreateBusiness }}
    />
  );

  return (
    <Stack>
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ businesses, invitations }) => (
          <>
            {invitations.length > 0 ? renderInvitations(invitations) : null}
            <Section title="Businesses">
              {businesses.length + invitations.length > 0
                ? renderBusinesses(businesses)
                : emptyState}
            </Section>
          </>
        )}
      </QueryBoundary>
      <Section title="Personal">
        <ListCard>
          <AccountRow
            leading={<Avatar name={user.displayName} size={AVATAR_SIZE} />}
            title={user.displayName}
            subtitle="Personal account"
            isCurrent={isPersonal}
            onPress={() => switchAccount(null)}
          />
        </ListCard>
      </Section>
    </Stack>
  );
}
