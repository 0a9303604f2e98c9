import { useNavigation } from "@react-navigation/native";
import { formatPhone } from "sentby-functions/contracts/contacts.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Icon from "../../../components/primitives/Icon";
import IconButton from "../../../components/primitives/IconButton";
import { useAccount } from "../../../store/hooks/useAccount";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { useOpenUrl } from "../../../utils/useOpenUrl";
import { styles } from "./styles";

function ContactRow({ icon, ...rowProps }) {
  return (
    <ListRow
      leading={<Icon name={icon} tone="primary" />}
      style={styles.contactRow}
      {...rowProps}
    />
  );
}

export default function ContactCard({ customer }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isOnline = useIsOnline();
  const { countryCode, hasPermission } = useAccount();
  const { phone, email } = customer;
  const phoneText = phone && formatPhone(phone, countryCode);

  if (!phone && !email) {
    const canEdit = isOnline && hasPermission("requestReviews");
    const editCustomer = () => navigation.push("CustomerForm", { customerId: customer.id });
    return (
      <ListCard>
        <ContactRow
          icon="call-outline"
          title={canEdit ? "Add a phone or email" : "No phone or email"}
          chevron={canEdit}
          onPress={canEdit ? editCustomer : undefined}
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      {phone ? (
        <ContactRow
          icon="call-outline"
          title={phoneText}
          aria-label={`Call ${phoneText}`}
          onPress={() => openUrl("tel", phone)}
          action={
            <IconButton
              variant="text"
              icon="chatbubble-outline"
              label={`Text ${phoneText}`}
              onPress={() => openUrl("sms", phone)}
            />
          }
        />
      ) : null}
      {email ? (
        <ContactRow
          icon="mail-outline"
          title={email}
          aria-label={`Email ${email}`}
          onPress={() => openUrl("mailto", email)}
        />
      ) : null}
    </ListCard>
  );
}
