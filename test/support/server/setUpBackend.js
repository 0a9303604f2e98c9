import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import { createPagesApp } from "sentby-functions/pages/createPagesApp.js";
import { FIRESTORE_EMULATOR_HOST } from "../../../dev/backend/addresses.js";
import { createDevBackend } from "../../../dev/backend/createDevBackend.js";
import { deleteProjectData } from "../../../dev/backend/deleteProjectData.js";
import { createFixtures } from "../fixtures.js";

const INDEX_USAGE_DIRECTORY = new URL("../../../.cache/index-usage/", import.meta.url);

async function saveIndexUsage(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  await mkdir(INDEX_USAGE_DIRECTORY, { recursive: true });
  await writeFile(new URL(`${projectId}.json`, INDEX_USAGE_DIRECTORY), await response.text());
}

/**
 * Gives the calling test file its own Firestore project, the server's code in process, and the
 * customer pages on a free port. The clock and the recorded messages reset before each test.
 */
export function setUpBackend() {
  const projectId = `demo-sentby-${randomUUID().slice(0, 8)}`;
  const backend = createDevBackend({ projectId });
  const { settings, clock, mailer, smsSender, pushService } = backend.services;
  let pagesServer;

  beforeAll(async () => {
    pagesServer = createPagesApp(backend.services).listen(0, "127.0.0.1");
    await once(pagesServer, "listening");
    settings.pagesBaseUrl = `http://127.0.0.1:${pagesServer.address().port}`;
  });

  beforeEach(() => {
    [clock, mailer, smsSender, pushService].forEach((fake) => fake.reset());
  });

  afterAll(async () => {
    pagesServer.close();
    pagesServer.closeAllConnections();
    await backend.close();
    await saveIndexUsage(projectId);
    await deleteProjectData(projectId);
  });

  return {
    ...backend,
    ...createFixtures(backend),
    mailer,
    smsSender,
    pushService,
    getPageUrl: (path) => `${settings.pagesBaseUrl}${path}`,
  };
}
