import { formatContact, getContacts } from "sentby-functions/contracts/contacts.js";
import ListCard from "../../../components/composites/ListCard";
import ListRow from "../../../components/composites/ListRow";
import PagedList from "../../../components/composites/PagedList";
import Screen from "../../../components/composites/Screen";
import Section from "../../../components/composites/Section";
import Avatar from "../../../components/primitives/Avatar";
import IconTile from "../../../components/primitives/IconTile";
import Notice from "../../../components/primitives/Notice";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import NotificationRow from "./NotificationRow";
import { getNotificationsQuery } from "./queries";

export default function PersonalHome({ navigation }) {
  const { userId, user } = useAccount();
  const list = useList(getNotificationsQuery(userId));
  const contacts = getContacts(user).map((contact) => formatContact(contact));

  const header = (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={contacts.join("\n")}
        />
        <ListRow
          chevron
          leading={<IconTile icon="notifications-outline" />}
          title="Notification settings"
          onPress={() => navigation.navigate("NotificationSettings")}
        />
        <ListRow
          chevron
          leading={<IconTile icon="settings-outline" />}
          title="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </ListCard>
      <Notice message="To follow businesses, save deals and write reviews, use the Sentby app for customers with this same sign-in." />
      <Section title="Notifications" />
    </>
  );

  return (
    <Screen title="Home" scroll={false} width="form">
      <PagedList
        grouped
        list={list}
        rowComponent={NotificationRow}
        header={header}
        empty={{
          icon: "notifications-outline",
          title: "No notifications yet",
          message: "Deals, posts, tips and events from businesses you follow appear here.",
        }}
      />
    </Screen>
  );
}
