import { findScheduleError } from "../contracts/content.js";
import { updateRecord } from "../core/records.js";
import { createFanOutJob } from "../followers/fanOutJobs.js";
import { throwFieldError } from "./contentChanges.js";

/** Returns the changes that schedule `content` for `input.publishAt`, or make it live without. */
export function buildPublicationChanges({ input, now }, { endsAt }) {
  const publishAt = input.publishAt ?? null;
  throwFieldError(findScheduleError({ publishAt, endsAt }, now));
  return publishAt
    ? { status: "scheduled", publishAt, isHeld: false }
    : { status: "live", publishAt: now, isHeld: false, hasBeenLive: true };
}

/** Applies `changes` to `content`, and notifies followers only the first time that it goes live. */
export function updateContentRecord(scope, content, changes) {
  const isFirstPublication = changes.status === "live" && !content.hasBeenLive;
  if (isFirstPublication) createFanOutJob(scope, content.id);
  const hasBeenLive = content.hasBeenLive || isFirstPublication;
  return updateRecord(scope, "content", content, { ...changes, hasBeenLive });
}
