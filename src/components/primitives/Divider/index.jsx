import { Divider as PaperDivider } from "react-native-paper";

export default function Divider({ inset = false, style }) {
  return <PaperDivider bold horizontalInset={inset} style={style} />;
}
