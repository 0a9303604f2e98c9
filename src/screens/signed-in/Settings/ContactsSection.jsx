import { useNavigation } from "@react-navigation/native";
import { formatContact } from "sentby-functions/contracts/contacts.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { CONTACT_TYPES } from "./contactTypes";

export default function ContactsSection() {
  const navigation = useNavigation();
  const offlineProps = useOfflineProps();
  const { user, countryCode } = useAccount();
  return (
    <Section title="How you sign in">
      <ListCard>
        {Object.entries(CONTACT_TYPES).map(([contactType, { label, addLabel, icon }]) =>
          user[contactType] ? (
            <ListRow
              key={contactType}
              leading={<IconTile icon={icon} />}
              title={formatContact(user[contactType], countryCode)}
              subtitle={label}
            />
          ) : (
            <ListRow
              key={contactType}
              chevron
              leading={<IconTile icon={icon} />}
              title={addLabel}
              titleTone="primary"
              subtitle="A second way to sign in"
              onPress={() => navigation.navigate("AddContact")}
              {...offlineProps}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}
