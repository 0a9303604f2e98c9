import { CameraView } from "expo-camera";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Calls `onScan` repeatedly while a QR code is in view. Mount it once the camera is granted. */
export default function CodeScanner({ onScan, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
