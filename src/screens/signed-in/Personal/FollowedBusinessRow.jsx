import { CATEGORY_LABELS } from "sentby-functions/contracts/categories.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import SwitchRow from "../../../components/composites/SwitchRow";
import Avatar from "../../../components/primitives/Avatar";
import IconButton from "../../../components/primitives/IconButton";
import { useConfirm } from "../../../components/composites/DialogHost/useConfirm";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOperation } from "../../../store/hooks/useOperation";
import { useSettingRequest } from "./mutations";
import { styles } from "./styles";

export default function FollowedBusinessRow({ row, onUnfollowed }) {
  const { businessId, name, category, logoUrl } = row;
  const confirm = useConfirm();
  const { user } = useAccount();
  const settingRequest = useSettingRequest();
  const unfollowOperation = useOperation("unfollowBusiness");
  const isMuted = user.notificationSettings.mutedBusinessIds.includes(businessId);

  async function unfollow() {
    const isConfirmed = await confirm({
      title: `Unfollow ${name}?`,
      message: "You won’t hear about its deals, posts, tips or events.",
      confirmLabel: "Unfollow",
      destructive: true,
    });
    if (!isConfirmed) return;
    await unfollowOperation.execute(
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
            disabled={Boolean(unfollowOperation.blocker)}
            hint={unfollowOperation.blocker?.message}
            onPress={unfollow}
          />
        }
      />
      <OperationNotice
        hideOffline
        operations={[settingRequest, unfollowOperation]}
        style={styles.rowNotice}
      />
    </>
  );
}
