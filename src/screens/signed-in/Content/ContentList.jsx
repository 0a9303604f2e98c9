import ListDetail from "../../../components/composites/ListDetail";
import OperationNotice from "../../../components/composites/OperationNotice";
import PagedList from "../../../components/composites/PagedList";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useOperation } from "../../../store/hooks/useOperation";
import { useListSelection } from "../../../utils/useListSelection";
import ContentCard from "./ContentCard";
import ContentDetail from "./ContentDetail";
import { useNewPostAction } from "./mutations";
import { getContentQuery } from "./queries";

const EMPTY_STATES = {
  scheduled: {
    icon: "time-outline",
    title: "Nothing scheduled",
    message: "Write a deal, post, tip or event now and choose when it goes live.",
  },
  live: {
    icon: "megaphone-outline",
    title: "Nothing live yet",
    message: "What you publish appears on your page, and your followers hear about it.",
  },
  ended: {
    icon: "archive-outline",
    title: "Nothing has ended",
    message: "Deals and events move here when their end date passes.",
  },
  draft: {
    icon: "document-text-outline",
    title: "No drafts",
    message: "Tap Save draft to finish a post later.",
  },
};

const PROMPT = {
  icon: "eye-outline",
  title: "Preview",
  message: "Choose a post to see it the way customers do.",
};

/** The notice sits above the list, away from any action, so it names the action itself. */
function getListBlocker(blocker) {
  // The offline banner already says why actions are disabled offline.
  if (!blocker || blocker.reason === "offline") return null;
  return blocker.reason === "subscription_inactive"
    ? { ...blocker, message: "Publishing needs an active subscription." }
    : blocker;
}

/** The items of one `status`, beside the selected item's preview on wide screens. */
export default function ContentList({ status, header }) {
  const newPostAction = useNewPostAction();
  const { businessId } = useAccount();
  const list = useList(getContentQuery(businessId, status));
  const blocker = getListBlocker(useOperation("publishContent").blocker);
  const { selectedId, select, isSplit } = useListSelection("ContentDetail", "contentId");
  const shownContent = isSplit
    ? (list.rows.find(({ id }) => id === selectedId) ?? list.rows[0])
    : undefined;

  return (
    <ListDetail
      prompt={PROMPT}
      detail={shownContent && <ContentDetail key={shownContent.id} content={shownContent} />}
    >
      <PagedList
        key={status}
        list={list}
        rowComponent={ContentCard}
        rowProps={{ onSelect: select }}
        selectedId={shownContent?.id}
        header={
          header || blocker ? (
            <>
              {header}
              <OperationNotice operation={{ blocker }} />
            </>
          ) : null
        }
        empty={{
          ...EMPTY_STATES[status],
          action: { ...newPostAction, label: "Write a post", variant: "tonal" },
        }}
      />
    </ListDetail>
  );
}
