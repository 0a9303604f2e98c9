/** Returns the props that disable a control and say why. `blocker` may be null. */
export function getBlockerProps(blocker) {
  return { disabled: Boolean(blocker), hint: blocker?.message };
}
