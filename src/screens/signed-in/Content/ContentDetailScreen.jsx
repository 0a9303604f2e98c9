import { CONTENT_TYPE_LABELS } from "sentby-functions/contracts/content.js";
import QueryBoundary from "../../../components/composites/QueryBoundary";
import Screen from "../../../components/composites/Screen";
import { useAccount } from "../../../store/hooks/useAccount";
import { useDocument } from "../../../store/hooks/useDocument";
import ContentDetail from "./ContentDetail";
import { getContentPath } from "./queries";

export default function ContentDetailScreen({ navigation, route }) {
  const { businessId } = useAccount();
  const query = useDocument(getContentPath(businessId, route.params.contentId));

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={CONTENT_TYPE_LABELS[query.data?.type ?? "post"]} width="form">
      <QueryBoundary query={query}>
        {(content) => <ContentDetail content={content} onDeleted={closeScreen} />}
      </QueryBoundary>
    </Screen>
  );
}
