import OperationNotice from "../../../components/composites/OperationNotice";
import SwitchRow from "../../../components/composites/SwitchRow";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useSettingRequest } from "./mutations";

export default function SettingRow({ name, icon, tone, ...rowProps }) {
  const { user } = useAccount();
  const request = useSettingRequest();
  return (
    <>
      <SwitchRow
        leading={<IconTile icon={icon} tone={tone} />}
        value={user.notificationSettings[name]}
        disabled={Boolean(request.blocker)}
        onValueChange={(value) => request.saveSetting(name, value)}
        {...rowProps}
      />
      <OperationNotice hideOffline operation={request} inset />
    </>
  );
}
