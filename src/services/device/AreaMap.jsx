import { StyleSheet, View } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";
import { useTheme } from "react-native-paper";

import { KM_PER_LATITUDE_DEGREE } from "../../utils/distances";

const DEFAULT_RADIUS_KM = 10;
const PADDING_FACTOR = 1.25;
const FILL_ALPHA_HEX = "26";

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** The region around `center` that contains the circle and every marker. */
function getRegion(center, radiusKm, markers) {
  const latitudeRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos((center.lat * Math.PI) / 180);
  const getSpan = (radius, axis) =>
    2 *
    PADDING_FACTOR *
    Math.max(radius, ...markers.map((marker) => Math.abs(marker[axis] - center[axis])));
  return {
    ...toCoordinate(center),
    latitudeDelta: getSpan(latitudeRadius, "lat"),
    longitudeDelta: getSpan(longitudeRadius, "lng"),
  };
}

/** A fixed map. It takes no gestures, so that the screen around it keeps scrolling. */
export default function AreaMap({ center, radiusKm, markers = [], style }) {
  const { colors, dark } = useTheme();
  return (
    <View style={[styles.container, style]}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={getRegion(center, radiusKm ?? DEFAULT_RADIUS_KM, markers)}
        userInterfaceStyle={dark ? "dark" : "light"}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {radiusKm > 0 && (
          <Circle
            center={toCoordinate(center)}
            radius={radiusKm * 1000}
            strokeWidth={2}
            strokeColor={colors.primary}
            fillColor={`${colors.primary}${FILL_ALPHA_HEX}`}
          />
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toCoordinate(marker)}
            title={marker.title}
            pinColor={colors.primary}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
});
