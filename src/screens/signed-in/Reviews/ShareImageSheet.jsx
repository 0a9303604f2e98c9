import { useRef } from "react";
import { View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import Sheet from "../../../components/composites/Sheet";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDeviceAction } from "../../../store/hooks/useDeviceAction";
import { lightTheme } from "../../../utils/theme";
import ReviewImage from "./ReviewImage";
import { styles } from "./styles";

export default function ShareImageSheet({ review, onClose }) {
  const { screenCapture, sharing } = useServices();
  const { business } = useAccount();
  const imageRef = useRef(null);
  const shareAction = useDeviceAction(async () => {
    const base64 = await screenCapture.captureView(imageRef, { format: "png" });
    await sharing.shareFile({
      fileName: `${business.name} review.png`,
      mimeType: "image/png",
      base64,
    });
  });

  return (
    <Sheet
      visible
      title="Share this review"
      subtitle="A picture for social media or a message."
      onClose={onClose}
      footer={
        <>
          <OperationNotice operation={shareAction} />
          <OperationButton
            operation={shareAction}
            label="Share image"
            icon="share-outline"
            onPress={() => shareAction.execute()}
          />
        </>
      }
    >
      {/* The rounded frame is outside the captured view, so the image has no empty corners. */}
      <View style={styles.imageFrame}>
        {/* The picture is for other people, so it does not follow this phone's dark mode. */}
        <ThemeProvider theme={lightTheme}>
          <ReviewImage ref={imageRef} review={review} business={business} />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}
