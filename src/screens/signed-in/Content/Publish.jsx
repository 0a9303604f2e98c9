import { useState } from "react";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import PublishForm from "./PublishForm";
import { getContentPath } from "./queries";

export default function Publish({ route }) {
  const { businessId } = useAccount();
  const contentId = route.params?.contentId;
  const query = useDocument(contentId ? getContentPath(businessId, contentId) : null);
  // Edits are relative to the item as it was opened, and survive whatever happens to it meanwhile.
  const [openedContent, setOpenedContent] = useState(query.data);
  if (query.data && query.data.id !== openedContent?.id) setOpenedContent(query.data);
  const content = contentId && openedContent?.id === contentId ? openedContent : null;

  return (
    <PublishForm
      content={content}
      fallback={contentId && !content ? <QueryBoundary query={query} /> : null}
    />
  );
}
