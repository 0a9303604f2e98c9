import Columns from "../../../components/composites/Columns";
import Screen from "../../../components/composites/Screen";
import Button from "../../../components/primitives/Button";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import DetailsSection from "./DetailsSection";
import HoursSection from "./HoursSection";
import PageCard from "./PageCard";
import ReviewLinksSection from "./ReviewLinksSection";

export default function BusinessProfile({ navigation }) {
  const offlineProps = useOfflineProps();
  const { business, isOwner } = useAccount();

  return (
    <Screen title="Business profile">
      {isOwner ? null : (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message="Only an owner can change the profile."
        />
      )}
      <Columns>
        <Stack>
          <PageCard business={business} canEdit={isOwner} />
          <DetailsSection business={business} canEdit={isOwner} />
        </Stack>
        <Stack>
          <HoursSection business={business} canEdit={isOwner} />
          <ReviewLinksSection business={business} canEdit={isOwner} />
          {isOwner ? (
            <Button
              variant="danger"
              label="Delete business"
              onPress={() => navigation.navigate("DeleteBusiness")}
              {...offlineProps}
            />
          ) : null}
        </Stack>
      </Columns>
    </Screen>
  );
}
