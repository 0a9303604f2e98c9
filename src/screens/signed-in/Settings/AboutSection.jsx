import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";
import { useServices } from "../../../services/ServicesContext";
import { useLegalLinks } from "../../../utils/useLegalLinks";
import { useOpenPage } from "../../../utils/useOpenPage";
import { useOpenUrl } from "../../../utils/useOpenUrl";

const DATA_CREDITS_URL = "https://www.geonames.org/about.html";

export default function AboutSection() {
  const { config } = useServices();
  const openUrl = useOpenUrl();
  const openPage = useOpenPage();
  const legalLinks = useLegalLinks();

  return (
    <Section title="About">
      <ListCard>
        <ListRow
          chevron
          leading={<IconTile icon="help-buoy-outline" />}
          title="Contact support"
          subtitle={config.supportEmail}
          onPress={() => openUrl("mailto", config.supportEmail)}
        />
        {legalLinks.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            chevron
            role="link"
            leading={<IconTile icon={icon} />}
            title={label}
            onPress={onPress}
          />
        ))}
        <ListRow
          chevron
          leading={<IconTile icon="map-outline" />}
          title="Data credits"
          subtitle="Towns: GeoNames, CC BY 4.0"
          onPress={() => openPage(DATA_CREDITS_URL)}
        />
        <ListRow
          leading={<IconTile icon="information-circle-outline" />}
          title="Version"
          trailing={config.appVersion}
        />
      </ListCard>
    </Section>
  );
}
