import { getDayBoundary } from "sentby-functions/contracts/contentLabels.js";

export function hasDates(type) {
  return type === "deal" || type === "event";
}

/** `content` is null for a new item. */
export function buildFormValues(content) {
  const publishAt = content?.publishAt ?? null;
  return {
    type: content?.type ?? "deal",
    title: content?.title ?? "",
    body: content?.body ?? "",
    photo: content?.photoUrl ? { uri: content.photoUrl } : null,
    startsAt: content?.startsAt ?? null,
    endsAt: content?.endsAt ?? null,
    dealTerms: content?.dealTerms ?? "",
    redemptionLimit: String(content?.redemptionLimit ?? ""),
    isScheduled: publishAt !== null,
    publishAt,
  };
}

/** Accepts "1,000" and "1 000". Other text gives NaN, which the schema refuses. */
function parseLimit(text) {
  const digits = text.trim().replace(/[,\s](?=\d{3}\b)/g, "");
  return digits === "" ? null : Number(digits);
}

function buildDates({ type, startsAt, endsAt }, timeZone) {
  if (!hasDates(type)) return { startsAt: null, endsAt: null };
  const isOneDayEvent = type === "event" && startsAt !== null && endsAt === null;
  return { startsAt, endsAt: isOneDayEvent ? getDayBoundary(startsAt, timeZone, "end") : endsAt };
}

/** Returns the item's fields except its photo. Fields that its type does not show are null. */
export function buildFields(values, timeZone) {
  const isDeal = values.type === "deal";
  return {
    type: values.type,
    title: values.title,
    body: values.body,
    ...buildDates(values, timeZone),
    dealTerms: isDeal ? values.dealTerms : null,
    redemptionLimit: isDeal ? parseLimit(values.redemptionLimit) : null,
  };
}

export function getPublishAt({ isScheduled, publishAt }) {
  return isScheduled ? publishAt : null;
}

/**
 * Returns the input that saves `values`. An edit of `content` holds only the changed fields, so it
 * can neither shift an untouched date nor undo a teammate's edit of another field.
 */
export function buildInput(values, content, timeZone) {
  const fields = buildFields(values, timeZone);
  const photoBase64 = values.photo?.base64 ?? null;
  if (!content) return { ...fields, photoBase64 };

  const originalFields = buildFields(buildFormValues(content), timeZone);
  const changes = Object.entries(fields).filter(([name, value]) => value !== originalFields[name]);
  const isPhotoChanged = (values.photo?.uri ?? null) !== content.photoUrl;
  return {
    contentId: content.id,
    ...Object.fromEntries(changes),
    ...(isPhotoChanged && { photoBase64 }),
  };
}
