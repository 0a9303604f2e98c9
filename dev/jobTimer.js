import { setTimeout as sleep } from "node:timers/promises";
import { createDevBackend } from "./backend/createDevBackend.js";
import { createInboxSenders } from "./fakes/server/inboxSenders.js";

const INTERVAL_MS = 10_000;

const backend = createDevBackend(createInboxSenders());
while (true) {
  await backend.runScheduledJobs().catch((error) => console.error("[sentby]", error));
  await sleep(INTERVAL_MS);
}
