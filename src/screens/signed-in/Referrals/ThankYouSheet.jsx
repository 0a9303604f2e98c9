import { getFirstName } from "sentby-functions/contracts/names.js";
import {
  MAX_THANK_YOU_NOTE_LENGTH,
  referralContracts,
} from "sentby-functions/contracts/operations/referrals.js";
import { MESSAGE_CHANNELS } from "sentby-functions/contracts/reviewRequests.js";
import Form from "../../../components/composites/Form";
import FormNotice from "../../../components/composites/FormNotice";
import FormTextField from "../../../components/composites/FormTextField";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import QueryFallback from "../../../components/composites/QueryFallback";
import Sheet from "../../../components/composites/Sheet";
import Button from "../../../components/primitives/Button";
import ButtonRow from "../../../components/primitives/ButtonRow";
import Notice from "../../../components/primitives/Notice";
import Stack from "../../../components/primitives/Stack";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import { useOperation } from "../../../store/hooks/useOperation";
import { useOperationForm } from "../../../utils/useOperationForm";
import { getCustomerPath } from "../Customers/queries";
import { CHANNEL_ICONS } from "../Requests/requestLabels";
import { useSendThankYouNote } from "./mutations";

/** The draft names no referred customer, since erasing that person would not reach the note. */
function buildDraft({ customer, hasReferrals, business, user }) {
  const gerund = hasReferrals ? "recommending" : "choosing";
  return `Hi ${getFirstName(customer.name)}, thank you for ${gerund} ${business.name}. It means a lot to us! – ${getFirstName(user.displayName)}`;
}

function listSendChannels(customer) {
  if (customer.optedOut) return [];
  return Object.keys(MESSAGE_CHANNELS).filter(
    (channel) => customer[MESSAGE_CHANNELS[channel].contactType],
  );
}

function ThankYouForm({ customer, hasReferrals, onClose }) {
  const { business, user } = useAccount();
  const firstName = getFirstName(customer.name);
  const operation = useOperation("addThankYouNote");
  const form = useOperationForm({
    operation,
    schema: referralContracts.addThankYouNote.schema,
    defaultValues: { text: buildDraft({ customer, hasReferrals, business, user }), channel: null },
    toInput: (values) => ({ ...values, customerId: customer.id }),
    successMessage: `Thank-you note saved for ${firstName}`,
    onSuccess: onClose,
  });
  const { sendNote, composer } = useSendThankYouNote(form, customer);
  const sendChannels = listSendChannels(customer);
  const canSend = sendChannels.length > 0;

  const footer = (
    <Stack gap="sm">
      <FormNotice form={form} />
      <OperationNotice operation={composer} />
      {canSend ? (
        <ButtonRow equal>
          {sendChannels.map((channel, index) => (
            <Button
              key={channel}
              variant={index === 0 ? "primary" : "tonal"}
              icon={CHANNEL_ICONS[channel]}
              label={`${MESSAGE_CHANNELS[channel].label} it`}
              disabled={composer.isPending || operation.isPending || Boolean(operation.blocker)}
              hint={operation.blocker?.message}
              onPress={() => sendNote(channel)}
            />
          ))}
        </ButtonRow>
      ) : null}
      <OperationButton
        operation={operation}
        variant={canSend ? "text" : "primary"}
        label={canSend ? "Save without sending" : "Save note"}
        onPress={form.submit}
      />
    </Stack>
  );

  return (
    <Sheet
      visible
      title={`Thank ${firstName}`}
      subtitle={
        canSend
          ? "Send it from your own phone, or just note how you said thanks."
          : "Note how you said thanks, so your team knows."
      }
      onClose={onClose}
      footer={footer}
    >
      <Form form={form} gap="md">
        <FormTextField multiline name="text" label="Note" maxLength={MAX_THANK_YOU_NOTE_LENGTH} />
        {customer.optedOut ? (
          <Notice tone="neutral" message={`${firstName} asked not to get texts or emails.`} />
        ) : null}
      </Form>
    </Sheet>
  );
}

/** Open while mounted. */
export default function ThankYouSheet({ customerId, hasReferrals = true, onClose }) {
  const { businessId } = useAccount();
  const customerQuery = useDocument(getCustomerPath(businessId, customerId));
  if (customerQuery.data) {
    return (
      <ThankYouForm customer={customerQuery.data} hasReferrals={hasReferrals} onClose={onClose} />
    );
  }
  // A sheet shown for the moment of loading would flash before the form's own.
  if (customerQuery.status === "loading") return null;
  return (
    <Sheet visible title="Thank-you note" onClose={onClose}>
      <QueryFallback query={customerQuery} />
    </Sheet>
  );
}
