/** Counts requests too. The public page lists every group, so this also bounds its reads. */
export const MAX_GROUPS_PER_BUSINESS = 10;

export function getGroupPagePath(groupId) {
  return `/g/${groupId}`;
}
