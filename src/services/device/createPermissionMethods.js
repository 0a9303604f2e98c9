/** Reduces an Expo module's permission responses to "undetermined", "granted" or "denied". */
export function createPermissionMethods(getPermission, requestPermission) {
  return {
    async getPermissionStatus() {
      const { status, canAskAgain } = await getPermission();
      // Android reports "denied" after one refusal or an expired one-time grant, yet prompts again.
      return status === "denied" && canAskAgain ? "undetermined" : status;
    },
    requestPermission: async () => (await requestPermission()).status,
  };
}
