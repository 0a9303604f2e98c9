import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import Screen from "../../../components/composites/Screen";
import SegmentedControl from "../../../components/composites/SegmentedControl";
import Button from "../../../components/primitives/Button";
import Card from "../../../components/primitives/Card";
import Icon from "../../../components/primitives/Icon";
import { useSummary } from "../../../store/hooks/useSummary";
import { useLayout } from "../../../utils/useLayout";
import ContentList from "./ContentList";
import { useNewPostAction } from "./mutations";

export default function Posts({ navigation, route }) {
  const { contentCounts = {} } = useSummary().data;
  const [initialStatus] = useState(
    contentCounts.live > 0 && !contentCounts.scheduled ? "live" : "scheduled",
  );
  const status = route.params?.tab ?? initialStatus;
  const { isSplit } = useLayout();
  const newPostAction = { ...useNewPostAction(), label: "New post", icon: "add" };

  const header = (
    <>
      {/* In a split layout, a floating button would cover the preview. */}
      {isSplit ? <Button {...newPostAction} /> : null}
      <SegmentedControl
        label="Status"
        value={status}
        onChange={(tab) => navigation.setParams({ tab })}
        options={[
          { value: "scheduled", label: "Scheduled", count: contentCounts.scheduled },
          { value: "live", label: "Live", count: contentCounts.live },
          { value: "ended", label: "Ended", count: contentCounts.ended },
        ]}
      />
      {contentCounts.draft > 0 ? (
        <Card padded={false}>
          <ListRow
            chevron
            leading={<Icon name="document-text-outline" tone="primary" />}
            title={formatCount(contentCounts.draft, "draft")}
            onPress={() => navigation.navigate("Drafts")}
          />
        </Card>
      ) : null}
    </>
  );

  return (
    <Screen
      title="Posts"
      scroll={false}
      width="full"
      floatingAction={isSplit ? undefined : newPostAction}
    >
      <ContentList status={status} header={header} />
    </Screen>
  );
}
