import { CATEGORY_LABELS } from "sentby-functions/contracts/categories.js";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import OperationNotice from "../../../components/composites/OperationNotice";
import SwitchRow from "../../../components/composites/SwitchRow";
import Avatar from "../../../components/primitives/Avatar";
import IconButton from "../../../components/primitives/IconButton";
import { getBlockerProps } from "../../../store/getBlockerProps";
import { useAccount } from "../../../store/hooks/useAccount";
import { useSettingRequest } from "./mutations";

export default function FollowedBusinessRow({ row, onUnfollowed }) {
  const { businessId, name, category, logoUrl } = row;
  const { user } = useAccount();
  const settingRequest = useSettingRequest();
  const unfollowOperation = useConfirmedOperation("unfollowBusiness");
  const isMuted = user.notificationSettings.mutedBusinessIds.includes(businessId);

  function confirmUnfollow() {
    const dialog = {
      title: `Unfollow ${name}?`,
      message: "You won’t hear about its deals, posts, tips or events.",
      confirmLabel: "Unfollow",
      destructive: true,
    };
    unfollowOperation.confirmAndExecute(
      dialog,
      { businessId },
      { successMessage: `Unfollowed ${name}`, onSuccess: () => onUnfollowed(businessId) },
    );
  }

  return (
    <>
      <SwitchRow
        leading={<Avatar square name={name} imageUrl={logoUrl} />}
        title={name}
        subtitle={isMuted ? "Muted" : CATEGORY_LABELS[category]}
        value={!isMuted}
        disabled={Boolean(settingRequest.blocker)}
        onValueChange={(isOn) => settingRequest.saveMuted(businessId, !isOn)}
        action={
          <IconButton
            icon="person-remove-outline"
            label={`Unfollow ${name}`}
            loading={unfollowOperation.isPending}
            {...getBlockerProps(unfollowOperation.blocker)}
            onPress={confirmUnfollow}
          />
        }
      />
      <OperationNotice hideOffline operations={[settingRequest, unfollowOperation]} inset />
    </>
  );
}
