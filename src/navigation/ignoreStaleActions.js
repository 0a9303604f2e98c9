const ROUTE_REMOVING_ACTION_TYPES = ["GO_BACK", "POP", "POP_TO", "POP_TO_TOP", "REPLACE"];

/**
 * A stack router override. A save can finish after the user has left its screen, and the default
 * router would apply that screen's `goBack` or `replace` to whichever screen is then on top.
 */
export function ignoreStaleActions(router) {
  return {
    getStateForAction(state, action, options) {
      const isStale =
        ROUTE_REMOVING_ACTION_TYPES.includes(action.type) &&
        action.source !== undefined &&
        !state.routes.some(({ key }) => key === action.source);
      return isStale ? state : router.getStateForAction(state, action, options);
    },
  };
}
