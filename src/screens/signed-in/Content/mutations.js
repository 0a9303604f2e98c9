import { useNavigation } from "@react-navigation/native";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import { getBlockerProps } from "../../../store/getBlockerProps";
import { useOfflineProps } from "../../../store/hooks/useOfflineProps";
import { useOperation } from "../../../store/hooks/useOperation";

function getDeletionMessage({ type, status }) {
  if (status === "draft") return "This draft will be gone for good.";
  if (status === "scheduled") return "It won’t go live, and it can’t be brought back.";
  return type === "deal"
    ? "Customers won’t be able to use it, and codes waiting for you are declined. Past redemptions stay in your history."
    : "Customers won’t see it anymore, and it can’t be brought back.";
}

/** Returns Button props. Without the permission the form still opens, and says what is missing. */
export function useNewPostAction() {
  const navigation = useNavigation();
  return { ...useOfflineProps(), onPress: () => navigation.navigate("Publish") };
}

export function useContentActions(content, { onDeleted } = {}) {
  const navigation = useNavigation();
  const publishOperation = useOperation("publishContent");
  const deleteOperation = useConfirmedOperation("deleteContent");
  const contentId = content.id;
  // Editing needs the same permission as deleting, and a draft needs no subscription either.
  const blockerProps = getBlockerProps(deleteOperation.blocker);

  function deleteContent() {
    const dialog = {
      title: `Delete “${content.title}”?`,
      message: getDeletionMessage(content),
      confirmLabel: "Delete",
      destructive: true,
    };
    deleteOperation.confirmAndExecute(
      dialog,
      { contentId },
      { successMessage: "Deleted", onSuccess: onDeleted },
    );
  }

  return {
    publishOperation,
    deleteOperation,
    deleteAction: {
      ...blockerProps,
      label: "Delete",
      icon: "trash-outline",
      onPress: deleteContent,
    },
    publishNow: () => publishOperation.execute({ contentId }, { successMessage: "Published" }),
    editAction: {
      ...blockerProps,
      label: "Edit",
      onPress: () => navigation.navigate("Publish", { contentId }),
    },
  };
}
