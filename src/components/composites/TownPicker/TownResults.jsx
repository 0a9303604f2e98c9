import { useServices } from "../../../services/ServicesContext";
import { searchTowns } from "../../../utils/towns";
import IconTile from "../../primitives/IconTile";
import EmptyState from "../EmptyState";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import { createTownLocality } from "./localities";

const RESULT_LIMIT = 8;

const COUNTRY_NAMES = {
  AU: "Australia",
  CA: "Canada",
  GB: "United Kingdom",
  IE: "Ireland",
  NZ: "New Zealand",
  US: "United States",
};

export default function TownResults({ towns, text, onSelect }) {
  const countryCode = useServices().locale.getCountryCode();
  const matches = searchTowns(towns, text, { countryCode, limit: RESULT_LIMIT });

  if (matches.length === 0) {
    return (
      <EmptyState
        bare
        icon="map-outline"
        title="No town by that name"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <ListCard>
      {matches.map((town) => {
        const regionText = [town.region, COUNTRY_NAMES[town.countryCode]]
          .filter(Boolean)
          .join(", ");
        return (
          <ListRow
            key={town.id}
            leading={<IconTile icon="location-outline" />}
            title={town.name}
            subtitle={regionText}
            aria-label={`${town.name}, ${regionText}`}
            onPress={() => onSelect(createTownLocality(town))}
          />
        );
      })}
    </ListCard>
  );
}
