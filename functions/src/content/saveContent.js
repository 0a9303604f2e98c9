import { findScheduleError, isUnpublished } from "../contracts/content.js";
import { createRecord, requireRecord } from "../core/records.js";
import { createRefusal } from "../core/refusals.js";
import { createFanOutJob } from "../followers/fanOutJobs.js";
import { buildContentChanges, buildEmptyDraft, throwFieldError } from "./contentChanges.js";
import { buildPublicationChanges, updateContentRecord } from "./publication.js";

async function requireUnpublishedContent(scope) {
  const content = await requireRecord(scope, "content", scope.input.contentId);
  if (!isUnpublished(content)) {
    throw createRefusal("content_already_published", "This has already been published.");
  }
  return content;
}

async function buildDraft(scope) {
  const emptyDraft = buildEmptyDraft(scope);
  return { ...emptyDraft, ...(await buildContentChanges(scope, emptyDraft)) };
}

export async function createContent(scope) {
  const draft = await buildDraft(scope);
  const fields = { ...draft, ...buildPublicationChanges(scope, draft) };
  const content = createRecord(scope, "content", fields);
  if (content.status === "live") createFanOutJob(scope, content.id);
  return { contentId: content.id };
}

/** A draft only remembers `publishAt`; nothing happens at that time. */
export async function createContentDraft(scope) {
  const fields = { ...(await buildDraft(scope)), publishAt: scope.input.publishAt ?? null };
  return { contentId: createRecord(scope, "content", fields).id };
}

/** Edits a draft, or takes a scheduled item off the schedule. */
export async function updateContentDraft(scope) {
  const content = await requireUnpublishedContent(scope);
  const { publishAt = content.publishAt } = scope.input;
  const changes = await buildContentChanges(scope, content);
  updateContentRecord(scope, content, { ...changes, status: "draft", publishAt, isHeld: false });
}

/** Publishes, schedules or reschedules a draft or scheduled item, with optional edits. */
export async function publishContent(scope) {
  const content = await requireUnpublishedContent(scope);
  const changes = await buildContentChanges(scope, content);
  const publicationChanges = buildPublicationChanges(scope, { ...content, ...changes });
  updateContentRecord(scope, content, { ...changes, ...publicationChanges });
}

/** Edits an item. Only `publishAt` changes its schedule, and a later end revives an ended item. */
export async function updateContent(scope) {
  const { input, now } = scope;
  if (input.publishAt !== undefined) return publishContent(scope);
  const content = await requireRecord(scope, "content", input.contentId);
  const changes = await buildContentChanges(scope, content);
  const isEndChanged = "endsAt" in changes && Number(changes.endsAt) !== Number(content.endsAt);
  if (isEndChanged && content.status !== "draft") {
    const publishAt = content.publishAt > now ? content.publishAt : null;
    throwFieldError(findScheduleError({ publishAt, endsAt: changes.endsAt }, now));
    if (content.status === "ended") changes.status = "live";
  }
  updateContentRecord(scope, content, changes);
}
