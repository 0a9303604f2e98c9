import { CONTENT_TYPE_LABELS, CONTENT_TYPES } from "sentby-functions/contracts/content.js";
import { CONTENT_TYPE_TILES } from "sentby-functions/contracts/contentLabels.js";
import ListCard from "../../../components/composites/ListCard";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import { useAccount } from "../../../store/hooks/useAccount";
import FollowedBusinessRow from "./FollowedBusinessRow";
import { useFollowedBusinesses } from "./queries";
import SettingRow from "./SettingRow";

function ReviewSettings() {
  return (
    <Section title="New reviews" description="For businesses where you’re on the team">
      <ListCard>
        <SettingRow
          name="newReviewPush"
          icon="notifications-outline"
          title="Notify me in the app"
          subtitle="If you can approve reviews"
        />
        <SettingRow
          name="newReviewEmail"
          icon="mail-outline"
          title="Email me"
          subtitle="If you’re an owner"
        />
      </ListCard>
    </Section>
  );
}

export default function NotificationSettings() {
  const { isPersonal } = useAccount();
  const list = useFollowedBusinesses();

  const header = (
    <>
      {isPersonal ? null : <ReviewSettings />}
      <Section title="What you hear about" description="From the businesses you follow">
        <ListCard>
          {CONTENT_TYPES.map((type) => (
            <SettingRow
              key={type}
              name={type}
              title={`${CONTENT_TYPE_LABELS[type]}s`}
              {...CONTENT_TYPE_TILES[type]}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Businesses you follow" />
    </>
  );

  return (
    <Screen title="Notifications" scroll={false} width="form">
      <PagedList
        grouped
        list={list}
        rowComponent={FollowedBusinessRow}
        rowProps={{ onUnfollowed: list.removeRow }}
        header={header}
        footer={isPersonal ? <ReviewSettings /> : null}
        empty={{
          icon: "storefront-outline",
          title: "You don’t follow anyone yet",
          message: "Follow a business in the Sentby app for customers, and it appears here.",
        }}
      />
    </Screen>
  );
}
