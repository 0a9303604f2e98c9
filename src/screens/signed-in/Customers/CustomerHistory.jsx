import { useNavigation } from "@react-navigation/native";
import ListPreview from "../../../components/composites/ListPreview";
import Section from "../../../components/composites/Section";
import Button from "../../../components/primitives/Button";
import Card from "../../../components/primitives/Card";
import Icon from "../../../components/primitives/Icon";
import Row from "../../../components/primitives/Row";
import Text from "../../../components/primitives/Text";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { getReferrerAnswersQuery } from "../Referrals/queries";
import ReferredCustomerRow from "../Referrals/ReferredCustomerRow";
import CompactReviewCard from "../Reviews/CompactReviewCard";
import { getCustomerHistoryQuery, HISTORY_PAGE_SIZE } from "./queries";
import SavedDealRow from "./SavedDealRow";
import ThankYouNoteCard from "./ThankYouNoteCard";

const SECTIONS = [
  {
    title: "Reviews",
    collectionName: "reviews",
    timeFieldName: "createdAt",
    rowComponent: CompactReviewCard,
    empty: { icon: "star-outline", text: "No reviews yet" },
  },
  {
    title: "Saved deals",
    collectionName: "dealSaves",
    timeFieldName: "savedAt",
    rowComponent: SavedDealRow,
    isGrouped: true,
    empty: { icon: "pricetag-outline", text: "No saved deals yet" },
  },
  {
    title: "Thank-you notes",
    collectionName: "thankYouNotes",
    timeFieldName: "createdAt",
    rowComponent: ThankYouNoteCard,
    empty: { icon: "heart-outline", text: "No notes yet" },
  },
];

const UNAVAILABLE_STATE = { icon: "cloud-offline-outline", text: "Not available offline" };

function EmptyHistory({ icon, text }) {
  return (
    <Card>
      <Row>
        <Icon name={icon} tone="secondary" />
        <Text tone="secondary">{text}</Text>
      </Row>
    </Card>
  );
}

function HistoryRows({ list, empty, ...previewProps }) {
  // The full-size offline state would fill the page with a copy for each section.
  if (list.status === "unavailable") return <EmptyHistory {...UNAVAILABLE_STATE} />;
  return (
    <ListPreview
      list={list}
      limit={list.hasMore ? list.rows.length - 1 : undefined}
      empty={<EmptyHistory {...empty} />}
      {...previewProps}
    />
  );
}

function HistorySection({ customerId, section }) {
  const { businessId } = useAccount();
  const list = useList(getCustomerHistoryQuery(businessId, customerId, section));
  const { title, rowComponent, isGrouped = false, empty } = section;
  return (
    <Section title={title}>
      <HistoryRows list={list} rowComponent={rowComponent} grouped={isGrouped} empty={empty} />
      {list.hasMore ? (
        <Button
          variant="text"
          label="Show more"
          aria-label={`Show more ${title.toLowerCase()}`}
          loading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      ) : null}
    </Section>
  );
}

function ReferralsSection({ customerId, firstName, referralCount }) {
  const navigation = useNavigation();
  const { businessId } = useAccount();
  const query = getReferrerAnswersQuery(businessId, customerId);
  const list = useList({ ...query, pageSize: HISTORY_PAGE_SIZE });
  const seeAllAction = {
    label: referralCount ? `See all ${referralCount}` : "See all",
    onPress: () => navigation.push("ReferrerAnswers", { referrerKey: customerId }),
  };
  return (
    <Section title={`People ${firstName} sent`} action={list.hasMore && seeAllAction}>
      <HistoryRows
        list={list}
        rowComponent={ReferredCustomerRow}
        empty={{ icon: "people-outline", text: "No referrals yet" }}
      />
    </Section>
  );
}

export default function CustomerHistory({ customerId, firstName, referralCount }) {
  return (
    <>
      <ReferralsSection
        customerId={customerId}
        firstName={firstName}
        referralCount={referralCount}
      />
      {SECTIONS.map((section) => (
        <HistorySection key={section.collectionName} customerId={customerId} section={section} />
      ))}
    </>
  );
}
