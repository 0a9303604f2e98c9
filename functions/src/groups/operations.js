import { loadGroupDirectory } from "./groupDirectory.js";
import { followGroup, listFollowedGroups, unfollowGroup } from "./groupFollows.js";
import { leaveGroup, requestToJoinGroup } from "./groupMemberships.js";
import { searchGroups } from "./searchGroups.js";

export const groupHandlers = {
  searchGroups,
  requestToJoinGroup,
  leaveGroup,
  followGroup,
  unfollowGroup,
  listFollowedGroups,
  listGroupBusinesses: (scope) => loadGroupDirectory(scope, scope.input),
};
