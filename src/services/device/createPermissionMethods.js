/** Reduces an Expo module's permission responses to "undetermined", "granted" or "denied". */
export function createPermissionMethods(getPermission, requestPermission) {
  return {
    getPermissionStatus: async () => (await getPermission()).status,
    requestPermission: async () => (await requestPermission()).status,
  };
}
