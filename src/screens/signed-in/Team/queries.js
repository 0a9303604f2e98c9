import { INVITATION_STATUSES } from "sentby-functions/contracts/team.js";
import { getCollectionPath, getRecordPath } from "../../../store/queries";

export function getMembershipPath(businessId, membershipId) {
  return getRecordPath(businessId, "memberships", membershipId);
}

export function getMembersQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "memberships"),
    where: [["status", "==", "active"]],
    orderBy: [["joinedAt", "asc"]],
  };
}

/** Pending, expired and declined invitations, newest first. */
export function getInvitationsQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "memberships"),
    where: [["status", "in", INVITATION_STATUSES]],
    orderBy: [["invitedAt", "desc"]],
  };
}

/** The newest invitations that are waiting for an answer. */
export function getPendingInvitationsQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "memberships"),
    where: [["status", "==", "invited"]],
    orderBy: [["invitedAt", "desc"]],
    pageSize: 5,
  };
}
