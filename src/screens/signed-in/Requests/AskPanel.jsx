import { useNavigation } from "@react-navigation/native";
import { getFirstName } from "sentby-functions/contracts/names.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import OperationNotice from "../../../components/composites/OperationNotice";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Link from "../../../components/primitives/Link";
import Notice from "../../../components/primitives/Notice";
import Row from "../../../components/primitives/Row";
import Stack from "../../../components/primitives/Stack";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useLayout } from "../../../utils/useLayout";
import MessageBubble from "./MessageBubble";
import { useSendRequest } from "./mutations";
import OwnPhoneLink from "./OwnPhoneLink";
import { CHANNEL_ICONS, getMessageBlockers } from "./requestLabels";

const MESSAGE_CHANNEL_NAMES = Object.keys(MESSAGE_CHANNELS);

/** Shows the message for `customer` and sends it on the channel that the user picks. */
export default function AskPanel({ customer }) {
  const navigation = useNavigation();
  const { business, timeZone, isOwner } = useAccount();
  const { sendRequest, activeChannel, blocker, operations } = useSendRequest({
    onSent: () => navigation.isFocused() && navigation.goBack(),
  });
  const { isNarrow } = useLayout();
  const offlineProps = useOfflineProps();
  const customerId = customer.id;
  const isSending = activeChannel !== null;
  // A send starts the cooldown before it finishes, which must not show as a reason not to send.
  const blockers = getMessageBlockers(
    isSending ? { ...customer, cooldownEndsAt: null } : customer,
    timeZone,
  );
  const openChannels = MESSAGE_CHANNEL_NAMES.filter((channel) => !blockers[channel]);
  const isDisabled = isSending || Boolean(blocker);
  const customerBlocker = blockers.sms?.reason === "no_contact" ? null : blockers.sms;
  const missingLabels = MESSAGE_CHANNEL_NAMES.filter(
    (channel) => blockers[channel]?.reason === "no_contact",
  ).map((channel) => MESSAGE_CHANNELS[channel].contactLabel);
  const getVariant = (channel) => (channel === (openChannels[0] ?? "qr") ? "primary" : "tonal");
  const editAction = {
    ...offlineProps,
    label: "Edit message",
    onPress: () => navigation.navigate("RequestMessage"),
  };

  return (
    <Stack>
      <Section
        title={`Ask ${getFirstName(customer.name)}`}
        action={isOwner && openChannels.length > 0 ? editAction : null}
      />
      {customerBlocker ? (
        <Notice tone="warning" icon="time-outline" message={customerBlocker.message} />
      ) : null}
      {openChannels.length > 0 && !blocker ? (
        <MessageBubble isInPanel business={business} customer={customer} />
      ) : null}
      {missingLabels.length > 0 ? (
        <Row wrap justify="space-between">
          <Text variant="caption" tone="secondary">
            No {missingLabels.join(" or ")} on file.
          </Text>
          <Link
            {...offlineProps}
            label="Add one"
            aria-label={`Add ${missingLabels.join(" or ")}`}
            onPress={() =>
              navigation.navigate("CustomerForm", { customerId, returnTo: "RequestReview" })
            }
          />
        </Row>
      ) : null}
      <OperationNotice operations={operations} />
      <ButtonRow equal>
        {MESSAGE_CHANNEL_NAMES.map((channel) => (
          <Button
            key={channel}
            variant={getVariant(channel)}
            icon={isNarrow ? null : CHANNEL_ICONS[channel]}
            label={MESSAGE_CHANNELS[channel].label}
            loading={activeChannel === channel}
            disabled={isDisabled || Boolean(blockers[channel])}
            hint={(blocker ?? blockers[channel])?.message}
            onPress={() => sendRequest({ customer, channel })}
          />
        ))}
        <Button
          variant={getVariant("qr")}
          icon={isNarrow ? null : CHANNEL_ICONS.qr}
          label="QR"
          disabled={isDisabled}
          hint={blocker?.message}
          onPress={() => navigation.replace("QrRequest", { customerId })}
        />
      </ButtonRow>
      {openChannels.length > 0 ? (
        <OwnPhoneLink
          customer={customer}
          channels={openChannels}
          disabled={isDisabled}
          onSend={(channel) => sendRequest({ customer, channel, fromOwnPhone: true })}
        />
      ) : null}
    </Stack>
  );
}
