import { SQUARE_IMAGE_DIMENSION } from "../../../components/composites/FormImageField";
import OperationButton from "../../../components/composites/OperationButton";
import OperationNotice from "../../../components/composites/OperationNotice";
import { useServices } from "../../../services/ServicesContext";
import { useOperation } from "../../../store/hooks/useOperation";
import { useDeviceAction } from "../../../store/hooks/useDeviceAction";

/** Saves the picked image at once, so that Home's logo step takes a single tap. */
export default function AddLogoButton() {
  const { imagePicker } = useServices();
  const updateOperation = useOperation("updateBusinessProfile");
  const pickAction = useDeviceAction(async () => {
    const image = await imagePicker.pickImage({
      maxDimension: SQUARE_IMAGE_DIMENSION,
      isSquare: true,
    });
    if (image)
      await updateOperation.execute({ logoBase64: image.base64 }, { successMessage: "Logo added" });
  });

  return (
    <>
      <OperationButton
        operation={updateOperation}
        variant="tonal"
        icon="image-outline"
        label="Add your logo"
        onPress={() => pickAction.execute()}
      />
      <OperationNotice hideOffline operations={[updateOperation, pickAction]} />
    </>
  );
}
