import Stack from "../Stack";

export default function Row({ align = "center", wrap = false, style, ...stackProps }) {
  const rowStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Stack align={align} style={[rowStyle, style]} {...stackProps} />;
}
