import { View } from "react-native";
import { useServices } from "../../../services/ServicesContext";
import DrawnArea from "./DrawnArea";

/** A map of the area around `center`, or a drawing of it on a device without maps. */
export default function AreaPreview({ label, height = 180, ...areaProps }) {
  const { AreaMap } = useServices();
  const Area = AreaMap ?? DrawnArea;
  return (
    <View accessible role="img" aria-label={label}>
      <Area {...areaProps} style={{ height }} />
    </View>
  );
}
