import { formatContact } from "sentby-functions/contracts/contacts.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import ActionSheet from "../../../components/composites/ActionSheet";
import Link from "../../../components/primitives/Link";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useThemedStyles } from "../../../utils/useThemedStyles";
import { CHANNEL_ICONS } from "./requestLabels";
import { createStyles } from "./styles";

/** Calls `onSend(channel)`, asking which of `channels` only when there are two. */
export default function OwnPhoneLink({ customer, channels, disabled, onSend }) {
  const styles = useThemedStyles(createStyles);
  const { countryCode } = useAccount();
  const sheet = useDisclosure();
  const actions = channels.map((channel) => {
    const { label, contactType } = MESSAGE_CHANNELS[channel];
    return {
      label: `${label} from my phone`,
      description: formatContact(customer[contactType], countryCode),
      icon: CHANNEL_ICONS[channel],
      onPress: () => onSend(channel),
    };
  });

  return (
    <>
      <Link
        label="Send from my own phone instead"
        disabled={disabled}
        style={styles.ownPhoneLink}
        onPress={actions.length === 1 ? actions[0].onPress : sheet.open}
      />
      <ActionSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        title="Send from my own phone"
        subtitle="The message opens ready to send, from your own number or address."
        actions={actions}
      />
    </>
  );
}
