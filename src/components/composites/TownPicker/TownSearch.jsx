import { useState } from "react";
import { StyleSheet } from "react-native";
import SearchField from "../../primitives/SearchField";
import Stack from "../../primitives/Stack";
import QueryBoundary from "../QueryBoundary";
import CurrentLocationAction from "./CurrentLocationAction";
import TownResults from "./TownResults";
import { useTowns } from "./useTowns";

export default function TownSearch({ explanation, onSelect }) {
  const [text, setText] = useState("");
  const townsQuery = useTowns();
  const isSearching = text.trim() !== "";
  return (
    <Stack style={isSearching && styles.searching}>
      <SearchField label="Town or city" value={text} onChangeText={setText} />
      {isSearching ? (
        <QueryBoundary query={townsQuery}>
          {(towns) => <TownResults towns={towns} text={text} onSelect={onSelect} />}
        </QueryBoundary>
      ) : (
        <CurrentLocationAction explanation={explanation} onSelect={onSelect} />
      )}
    </Stack>
  );
}

// A constant height keeps the field still while the number of results changes.
const styles = StyleSheet.create({ searching: { minHeight: 600 } });
