import { FIRESTORE_EMULATOR_HOST } from "./addresses.js";

export async function deleteProjectData(projectId) {
  const url = `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(url, { method: "DELETE" });
}
