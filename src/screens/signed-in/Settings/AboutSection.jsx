import { useDispatch } from "react-redux";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import Section from "../../../components/composites/Section";
import IconTile from "../../../components/primitives/IconTile";
import { useServices } from "../../../services/ServicesContext";
import { showSnackbar } from "../../../store/overlaySlice";

const DATA_CREDITS_URL = "https://www.geonames.org/about.html";

export default function AboutSection() {
  const dispatch = useDispatch();
  const { config, links } = useServices();

  function emailSupport() {
    links
      .openUrl(`mailto:${config.supportEmail}`)
      .catch(() => dispatch(showSnackbar(`No mail app found. Write to ${config.supportEmail}.`)));
  }

  function openDataCredits() {
    links
      .openPage(DATA_CREDITS_URL)
      .catch(() => dispatch(showSnackbar("We couldn’t open geonames.org.")));
  }

  return (
    <Section title="About">
      <ListCard>
        <ListRow
          chevron
          leading={<IconTile icon="help-buoy-outline" />}
          title="Contact support"
          subtitle={config.supportEmail}
          onPress={emailSupport}
        />
        <ListRow
          chevron
          leading={<IconTile icon="map-outline" />}
          title="Data credits"
          subtitle="Towns: GeoNames, CC BY 4.0"
          onPress={openDataCredits}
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
