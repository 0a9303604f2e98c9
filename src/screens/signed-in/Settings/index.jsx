import { useDispatch, useSelector } from "react-redux";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import SegmentedControl from "../../../components/composites/SegmentedControl";
import Avatar from "../../../components/primitives/Avatar";
import IconTile from "../../../components/primitives/IconTile";
import { useAccount } from "../../../store/hooks/useAccount";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { setAppearance } from "../../../store/preferencesSlice";
import { useDisclosure } from "../../../utils/useDisclosure";
import SignOutButton from "../Accounts/SignOutButton";
import AboutSection from "./AboutSection";
import ContactsSection from "./ContactsSection";
import DeletionSection from "./DeletionSection";
import NameSheet from "./NameSheet";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function Settings({ navigation }) {
  const dispatch = useDispatch();
  const { user } = useAccount();
  const { displayName } = user;
  const appearance = useSelector(({ preferences }) => preferences.appearance);
  const offlineProps = useOfflineProps();
  const nameSheet = useDisclosure();

  return (
    <Screen title="Settings" width="form">
      <ListCard>
        <ListRow
          chevron
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle="Change your name"
          onPress={nameSheet.open}
          {...offlineProps}
        />
        <ListRow
          chevron
          leading={<IconTile icon="notifications-outline" />}
          title="Notifications"
          subtitle="Choose what you hear about"
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      </ListCard>
      <ContactsSection />
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
      </Section>
      <AboutSection />
      <SignOutButton variant="tonal" />
      <DeletionSection />
      {nameSheet.isOpen ? <NameSheet displayName={displayName} onClose={nameSheet.close} /> : null}
    </Screen>
  );
}
