import { useNavigation } from "@react-navigation/native";
import { useConfirmedOperation } from "../../../components/composites/DialogHost/useConfirmedOperation";
import { useOperation } from "../../../store/hooks/useOperation";

function getDeletionMessage({ type, status }) {
  if (status === "draft") return "This draft will be gone for good.";
  if (status === "scheduled") return "It won’t go live, and it can’t be brought back.";
  return type === "deal"
    ? "Customers won’t be able to use it, and codes waiting for you are declined. Past redemptions stay in your history."
    : "Customers won’t see it anymore, and it can’t be brought back.";
}

export function useContentActions(content, { onDeleted } = {}) {
  const navigation = useNavigation();
  const publishOperation = useOperation("publishContent");
  const deleteOperation = useConfirmedOperation("deleteContent");
  const contentId = content.id;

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
    deleteContent,
    publishNow: () => publishOperation.execute({ contentId }, { successMessage: "Published" }),
    openEditor: () => navigation.navigate("Publish", { contentId }),
  };
}
