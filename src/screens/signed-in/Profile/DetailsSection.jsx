import { useNavigation } from "@react-navigation/native";
import { formatPhone } from "sentby-functions/contracts/contacts.js";
import { formatWebUrl } from "sentby-functions/contracts/webLinks.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { formatDistance } from "../../../utils/distances";
import { formatTimeZone } from "../../../utils/timeZones";

function listDetails({ phone, website, address, serviceArea, townName, timeZone, countryCode }) {
  const radiusText = formatDistance(serviceArea.radiusKm, countryCode);
  return [
    { label: "Phone", icon: "call-outline", text: formatPhone(phone, countryCode) },
    { label: "Website", icon: "globe-outline", text: website && formatWebUrl(website) },
    { label: "Address", icon: "location-outline", text: address },
    {
      label: "Service area",
      icon: "map-outline",
      text: `${radiusText} around ${townName ?? "your location"}`,
    },
    { label: "Time zone", icon: "time-outline", text: formatTimeZone(timeZone) },
  ];
}

export default function DetailsSection({ business, canEdit }) {
  const navigation = useNavigation();
  const offlineProps = useOfflineProps();
  const openEditor = canEdit ? () => navigation.navigate("EditProfile") : undefined;

  return (
    <Section
      title="Details"
      action={canEdit && { ...offlineProps, label: "Edit profile", onPress: openEditor }}
    >
      <ListCard>
        {listDetails(business).map(({ label, icon, text }) => (
          <ListRow
            key={label}
            accessible
            leading={<IconTile icon={icon} />}
            overline={label}
            title={text ?? "Not added"}
            titleTone={text ? undefined : "secondary"}
            onPress={openEditor}
            {...offlineProps}
          />
        ))}
      </ListCard>
    </Section>
  );
}
