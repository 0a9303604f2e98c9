import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // Cards that sit side by side share the taller one's height.
  card: { flexGrow: 1, justifyContent: "space-between" },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
  title: { flexGrow: 1 },
});
