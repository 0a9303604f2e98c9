import { useState } from "react";
import EmptyState from "../../../components/composites/EmptyState";
import RadioList from "../../../components/composites/RadioList";
import SearchField from "../../../components/primitives/SearchField";
import Stack from "../../../components/primitives/Stack";
import { findTimeZone, formatTimeZone, searchTimeZones } from "../../../utils/timeZones";
import { styles } from "./styles";

const RESULT_LIMIT = 20;

function createOption({ name, countryName, mainCities }) {
  const description = `${countryName} · ${mainCities.slice(0, 2).join(", ")}`;
  return { value: name, label: formatTimeZone(name), description };
}

export default function TimeZoneSearch({ value, countryCode, onSelect }) {
  const [text, setText] = useState("");
  const options = searchTimeZones(text, countryCode).slice(0, RESULT_LIMIT).map(createOption);

  return (
    <Stack style={styles.timeZoneSearch}>
      <SearchField label="Time zone, city or country" value={text} onChangeText={setText} />
      {options.length > 0 ? (
        <RadioList
          label="Time zones"
          options={options}
          value={findTimeZone(value)?.name}
          onChange={onSelect}
        />
      ) : (
        <EmptyState
          bare
          icon="globe-outline"
          title="No time zone found"
          message="Try your country, or a name like Pacific or Eastern."
        />
      )}
    </Stack>
  );
}
