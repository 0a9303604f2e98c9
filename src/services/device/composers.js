import * as MailComposer from "expo-mail-composer";
import * as Sms from "expo-sms";
import { Platform } from "react-native";

// A saved draft may be sent later, so its outcome is unknown.
const OUTCOME_BY_STATUS = { sent: "sent", cancelled: "canceled" };

export const composers = {
  async composeText({ phone, body }) {
    if (!(await Sms.isAvailableAsync())) return "unavailable";
    const { result } = await Sms.sendSMSAsync(phone, body);
    return OUTCOME_BY_STATUS[result] ?? "unknown";
  },

  async composeEmail({ email, subject, body }) {
    if (!(await MailComposer.isAvailableAsync())) return "unavailable";
    const { status } = await MailComposer.composeAsync({ recipients: [email], subject, body });
    // Android reports "sent" even when the user discards the draft.
    if (Platform.OS === "android") return "unknown";
    return OUTCOME_BY_STATUS[status] ?? "unknown";
  },
};
