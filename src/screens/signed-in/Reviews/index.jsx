import { useEffect, useState } from "react";
import ChipTabs from "../../../components/composites/ChipTabs";
import ListDetail from "../../../components/composites/ListDetail";
import PagedList from "../../../components/composites/PagedList";
import RatingSummary from "../../../components/composites/RatingSummary";
import Screen from "../../../components/composites/Screen";
import SegmentedControl from "../../../components/composites/SegmentedControl";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useSummary } from "../../../store/hooks/useSummary";
import { useDisclosure } from "../../../utils/useDisclosure";
import { useListSelection } from "../../../utils/useListSelection";
import PendingRequestRow from "../Requests/PendingRequestRow";
import { useRequestAction } from "../Requests/useRequestAction";
import BlockerNotice from "./BlockerNotice";
import ReviewCard from "./ReviewCard";
import ReviewDetailBody from "./ReviewDetailBody";
import ReviewSheetHost from "./ReviewSheetHost";
import ShareReviewsSheet from "./ShareReviewsSheet";
import { getEmptyState, getTabOptions, getTabQuery, PUBLISHED_FILTERS } from "./tabs";

const REVIEW_PROMPT = {
  icon: "star-outline",
  title: "No review to show",
  message: "A review from the list opens here.",
};

export default function Reviews({ navigation, route }) {
  const tab = route.params?.tab ?? "awaiting";
  const { businessId } = useAccount();
  const summary = useSummary();
  const [publishedFilter, setPublishedFilter] = useState("all");
  const list = useList(getTabQuery(businessId, tab, publishedFilter));
  const { selectedId, select, isSplit } = useListSelection("ReviewDetail", "reviewId");
  const requestAction = useRequestAction();
  const shareSheet = useDisclosure();
  const isRequestsTab = tab === "requests";
  const reviews = isRequestsTab ? [] : list.rows;

  // When the selected review leaves the list, as after an approval, the first one replaces it.
  const visibleId = (reviews.find(({ id }) => id === selectedId) ?? reviews[0])?.id ?? null;
  useEffect(() => {
    if (isSplit) select(visibleId);
  }, [isSplit, select, visibleId]);

  const requestsPrompt = {
    icon: "paper-plane-outline",
    title: "Finished another job?",
    message: "The best time to ask is the same day.",
    action: requestAction,
  };
  const header = (
    <>
      {summary.status === "ready" ? <RatingSummary starCounts={summary.data.starCounts} /> : null}
      <ChipTabs
        label="Review lists"
        options={getTabOptions(summary.data)}
        value={tab}
        onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
      />
      {tab === "published" ? (
        <SegmentedControl
          label="Filter published reviews"
          options={PUBLISHED_FILTERS}
          value={publishedFilter}
          onChange={setPublishedFilter}
        />
      ) : null}
      {tab === "awaiting" && !isSplit && reviews.length > 0 ? (
        <BlockerNotice operationName="approveReviewText" />
      ) : null}
      {isRequestsTab && list.rows.length > 0 ? (
        <BlockerNotice operationName="cancelReviewRequest" />
      ) : null}
    </>
  );

  return (
    <Screen
      title="Reviews"
      scroll={false}
      width="full"
      headerActions={[
        { icon: "share-outline", label: "Share your reviews", onPress: shareSheet.open },
      ]}
    >
      <ReviewSheetHost>
        <ListDetail
          detail={visibleId && <ReviewDetailBody key={visibleId} reviewId={visibleId} />}
          prompt={isRequestsTab ? requestsPrompt : REVIEW_PROMPT}
        >
          <PagedList
            list={list}
            header={header}
            rowComponent={isRequestsTab ? PendingRequestRow : ReviewCard}
            rowProps={{ onSelect: select, isBesideDetail: isSplit }}
            selectedId={isSplit ? visibleId : null}
            empty={getEmptyState(tab, publishedFilter, requestAction)}
          />
        </ListDetail>
      </ReviewSheetHost>
      <ShareReviewsSheet visible={shareSheet.isOpen} onClose={shareSheet.close} />
    </Screen>
  );
}
