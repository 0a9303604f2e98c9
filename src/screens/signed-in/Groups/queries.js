import { getCollectionPath } from "../../../store/queries";

/** Members come before requests, since "member" sorts before "requested". */
export function getGroupMembershipsQuery(businessId) {
  return {
    path: getCollectionPath(businessId, "groupMemberships"),
    orderBy: [["status", "asc"]],
  };
}
