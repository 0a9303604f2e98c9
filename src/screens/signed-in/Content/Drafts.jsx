import Screen from "../../../components/composites/Screen";
import ContentList from "./ContentList";

export default function Drafts() {
  return (
    <Screen title="Drafts" scroll={false} width="full">
      <ContentList status="draft" />
    </Screen>
  );
}
