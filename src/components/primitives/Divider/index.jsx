import { Divider as PaperDivider } from "react-native-paper";

export default function Divider({ inset = false }) {
  return <PaperDivider bold horizontalInset={inset} />;
}
