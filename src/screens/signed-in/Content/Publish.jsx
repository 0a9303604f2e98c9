import { useState } from "react";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import PublishForm from "./PublishForm";
import { getContentPath } from "./queries";

export default function Publish({ route }) {
  const { businessId } = useAccount();
  const contentId = route.params?.contentId;
  const query = useDocument(contentId ? getContentPath(businessId, contentId) : null);
  // Edits are relative to the item as it was opened, and survive whatever happens to it meanwhile.
  const [content, setContent] = useState(null);
  if (query.data && query.data.id !== content?.id) setContent(query.data);

  if (!contentId) return <PublishForm content={null} />;
  if (content?.id === contentId) return <PublishForm key={contentId} content={content} />;
  return (
    <Screen title="Edit" width="form" backIcon="close">
      <QueryBoundary query={query} />
    </Screen>
  );
}
