import IconButton from "../IconButton";
import TextField from "../TextField";

export default function SearchField({ label = "Search", value, onChangeText, ...fieldProps }) {
  const clearButton = (
    <IconButton icon="close-circle-outline" label="Clear search" onPress={() => onChangeText("")} />
  );
  return (
    <TextField
      hideLabel
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
      {...fieldProps}
    />
  );
}
