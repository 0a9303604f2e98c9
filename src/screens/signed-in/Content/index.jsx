import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import ListRow from "../../../components/composites/ListRow";
import Screen from "../../../components/composites/Screen";
import SegmentedControl from "../../../components/composites/SegmentedControl";
import Card from "../../../components/primitives/Card";
import Icon from "../../../components/primitives/Icon";
import { useSummary } from "../../../store/hooks/useSummary";
import ContentList from "./ContentList";

export default function Posts({ navigation, route }) {
  const { contentCounts = {} } = useSummary().data;
  const [initialStatus] = useState(
    contentCounts.live > 0 && !contentCounts.scheduled ? "live" : "scheduled",
  );
  const status = route.params?.tab ?? initialStatus;

  const header = (
    <>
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
      floatingAction={{
        label: "New post",
        icon: "add",
        onPress: () => navigation.navigate("Publish"),
      }}
    >
      <ContentList status={status} header={header} />
    </Screen>
  );
}
