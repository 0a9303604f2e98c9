import { chunk } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import { CONTENT_TYPE_LABELS } from "../contracts/content.js";
import { getCollection } from "../core/records.js";
import { getUserReference } from "../users/userRecords.js";
import { claimFanOutJob, saveFanOutProgress } from "./fanOutJobs.js";

// A page costs one query and one checkpoint. Its chunks are read and sent concurrently.
export const FOLLOWER_PAGE_SIZE = 4000;
const CHUNK_SIZE = 500;
const MAX_RESUMED_JOB_COUNT = 20;

/** The id and time depend only on the job, so a page that is sent twice changes no inbox. */
function buildNotification({ business, content, createdAt }) {
  return {
    id: `content-${content.id}`,
    kind: "content",
    contentType: content.type,
    title: content.title,
    body: `New ${CONTENT_TYPE_LABELS[content.type].toLowerCase()} from ${business.name}`,
    businessId: business.id,
    businessName: business.name,
    refId: content.id,
    createdAt,
  };
}

/** `settings` is undefined for a deleted user. */
function isOptedIn(settings, { contentType, businessId }) {
  return settings?.[contentType] === true && !settings.mutedBusinessIds.includes(businessId);
}

async function listFollowerIds(scope, cursor) {
  const query = getCollection(scope, "followers")
    .select()
    .orderBy(FieldPath.documentId())
    .limit(FOLLOWER_PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return docs.map(({ id }) => id);
}

async function notifyUsers(scope, userIds, notification) {
  const { firestore, pushService } = scope.services;
  const references = userIds.map((userId) => getUserReference(scope, userId));
  const users = await firestore.getAll(...references, { fieldMask: ["notificationSettings"] });
  const recipients = users.filter((user) =>
    isOptedIn(user.data()?.notificationSettings, notification),
  );
  await Promise.all(recipients.map(({ id }) => pushService.send(id, notification)));
}

/** Runs the fan-out job of one item. After a failure, `resumeFanOutJobs` continues at its cursor. */
export async function notifyFollowers(services, { businessId, contentId }) {
  const job = await claimFanOutJob(services, { businessId, contentId });
  if (!job) return;
  const scope = { services, business: job.business };
  const notification = buildNotification(job);

  let { cursor } = job;
  while (true) {
    const followerIds = await listFollowerIds(scope, cursor);
    await Promise.all(
      chunk(followerIds, CHUNK_SIZE).map((userIds) => notifyUsers(scope, userIds, notification)),
    );
    if (followerIds.length < FOLLOWER_PAGE_SIZE) break;
    cursor = followerIds.at(-1);
    if (!(await saveFanOutProgress(services, job, cursor))) return;
  }
  await job.reference.delete();
}

/** Runs the jobs whose trigger never arrived or whose worker crashed. */
export async function resumeFanOutJobs(services) {
  const { docs } = await services.firestore
    .collectionGroup("fanOutJobs")
    .where("leaseExpiresAt", "<=", services.clock.getNow())
    .orderBy("leaseExpiresAt")
    .limit(MAX_RESUMED_JOB_COUNT)
    .get();
  const results = await Promise.allSettled(
    docs.map(({ id, ref: reference }) =>
      notifyFollowers(services, { businessId: reference.parent.parent.id, contentId: id }),
    ),
  );
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} fan-out jobs failed`);
}
