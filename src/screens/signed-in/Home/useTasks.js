import { formatCount, formatDay } from "sentby-functions/contracts/formatting.js";
import { getPublicName } from "sentby-functions/contracts/names.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { getPendingInvitationsQuery } from "../Team/queries";
import { getNewestRecordQuery } from "./queries";

const SUBSCRIPTION_TASK_TEXTS = {
  none: { title: "Start your subscription", subtitle: "Unlock requests, posts and invites" },
  past_due: { title: "Your payment is past due", subtitle: "Sending and publishing are locked" },
  canceled: { title: "Your subscription has ended", subtitle: "Restart it to send and publish" },
};

/** Returns `count` if the member has `permissionName`, else 0, with the newest counted record. */
function usePendingRecords({ permissionName, count = 0, collectionName, condition }) {
  const { businessId, hasPermission } = useAccount();
  const actionableCount = hasPermission(permissionName) ? count : 0;
  const { rows } = useList(
    actionableCount > 0 ? getNewestRecordQuery(businessId, collectionName, condition) : null,
  );
  return { count: actionableCount, newest: rows[0] };
}

function useInvitationTask() {
  const { businessId, hasPermission, timeZone } = useAccount();
  const { rows, hasMore } = useList(
    hasPermission("manageTeam") ? getPendingInvitationsQuery(businessId) : null,
  );
  if (rows.length === 0) return null;
  const countText = hasMore
    ? `${rows.length}+ invitations`
    : formatCount(rows.length, "invitation");
  const expiryText = formatDay(rows.at(-1).expiresAt, timeZone);
  return {
    title: `${countText} pending`,
    subtitle: `${rows.length === 1 ? "Expires" : "One expires"} ${expiryText}`,
    icon: "person-add-outline",
    tone: "primary",
    routeName: "Team",
  };
}

/** Returns the Needs you rows that the member can act on, most urgent first. */
export function useTasks(summary) {
  const { business, isOwner, hasPermission } = useAccount();
  const reviews = usePendingRecords({
    permissionName: "approveReviews",
    count: summary.textCounts?.awaiting,
    collectionName: "reviews",
    condition: ["textStatus", "==", "awaiting"],
  });
  const redemptions = usePendingRecords({
    permissionName: "confirmDeals",
    count: summary.pendingRedemptionCount,
    collectionName: "redemptions",
    condition: ["status", "==", "pending"],
  });
  const leads = usePendingRecords({
    permissionName: "requestReviews",
    count: summary.pendingLeadCount,
    collectionName: "leads",
    condition: ["status", "==", "pending"],
  });
  const invitationTask = useInvitationTask();
  const heldContentCount = hasPermission("publish") ? summary.heldContentCount : 0;
  const subscriptionTexts = isOwner && SUBSCRIPTION_TASK_TEXTS[business.subscriptionStatus];

  const tasks = [
    subscriptionTexts && {
      ...subscriptionTexts,
      icon: "card-outline",
      tone: business.subscriptionStatus === "none" ? "primary" : "error",
      routeName: "Subscription",
    },
    leads.count > 0 && {
      title: `${formatCount(leads.count, "referred friend")} to contact`,
      subtitle: leads.newest && `${leads.newest.name}, sent by ${leads.newest.referrerName}`,
      icon: "gift-outline",
      tone: "primary",
      routeName: "Leads",
    },
    reviews.count > 0 && {
      title: `${formatCount(reviews.count, "review")} to approve`,
      subtitle: reviews.newest && `Newest from ${getPublicName(reviews.newest.customerName)}`,
      icon: "chatbubble-ellipses-outline",
      tone: "warning",
      routeName: "Reviews",
      params: { tab: "awaiting" },
    },
    redemptions.count > 0 && {
      title: `${formatCount(redemptions.count, "deal")} to confirm`,
      subtitle: redemptions.newest?.contentTitle,
      icon: "ticket-outline",
      tone: "success",
      routeName: "Redemptions",
    },
    heldContentCount > 0 && {
      title: `${formatCount(heldContentCount, "post")} on hold`,
      subtitle: "Came due while your subscription was inactive",
      icon: "pause-circle-outline",
      tone: "warning",
      routeName: "Posts",
      params: { tab: "scheduled" },
    },
    invitationTask,
  ];
  return tasks.filter(Boolean);
}
