/** A runtime permission. As on iOS, the system prompt appears only while it is undetermined. */
export function createFakePermission(permissionName) {
  let status = "undetermined";
  let promptAnswer = "granted";
  return {
    getPermissionStatus: async () => status,

    async requestPermission() {
      if (status === "undetermined") status = promptAnswer;
      return status;
    },

    setPermission(nextStatus) {
      status = nextStatus;
    },

    setPromptAnswer(nextAnswer) {
      promptAnswer = nextAnswer;
    },

    assertGranted() {
      if (status !== "granted") {
        throw new Error(`The ${permissionName} permission is required; status=${status}`);
      }
    },
  };
}
