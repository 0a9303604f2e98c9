import { isUndefined, omitBy, pick } from "es-toolkit";
import { findDateOrderError, isUnpublished } from "../contracts/content.js";
import { formatCount } from "../contracts/formatting.js";
import { createFieldRefusal } from "../core/refusals.js";
import { deleteImage, storeImage } from "../images/images.js";

const EDITABLE_FIELD_NAMES = [
  "type",
  "title",
  "body",
  "startsAt",
  "endsAt",
  "dealTerms",
  "redemptionLimit",
];

/** Returns the fields of an unsaved draft, before the input is applied. */
export function buildEmptyDraft({ business, membership, now }) {
  return {
    businessId: business.id,
    photoUrl: null,
    photoImageId: null,
    startsAt: null,
    endsAt: null,
    dealTerms: null,
    redemptionLimit: null,
    redeemedCount: 0,
    status: "draft",
    publishAt: null,
    isHeld: false,
    hasBeenLive: false,
    authorMembershipId: membership.id,
    authorName: membership.displayName,
    createdAt: now,
  };
}

/** `fieldError` is null or a `{ fieldName, message }` from contracts/content.js. */
export function throwFieldError(fieldError) {
  if (fieldError) throw createFieldRefusal(fieldError.fieldName, fieldError.message);
}

function checkEdit(content, { type, redemptionLimit, redeemedCount }) {
  if (type !== content.type && !isUnpublished(content)) {
    throw createFieldRefusal("type", "The type can’t change once it’s published.");
  }
  if (redemptionLimit !== null && redemptionLimit < redeemedCount) {
    const message = `It’s been used ${formatCount(redeemedCount, "time")}. Enter that or more.`;
    throw createFieldRefusal("redemptionLimit", message);
  }
}

async function replacePhoto(scope, content, photoBase64) {
  if (photoBase64 === undefined) return {};
  if (content.photoImageId) deleteImage(scope, content.photoImageId);
  const photo = photoBase64 && (await storeImage(scope, photoBase64, "photoBase64"));
  return { photoUrl: photo?.url ?? null, photoImageId: photo?.imageId ?? null };
}

/** Validates `scope.input` as an edit of `content`, stores its photo and returns the changes. */
export async function buildContentChanges(scope, content) {
  const changes = omitBy(pick(scope.input, EDITABLE_FIELD_NAMES), isUndefined);
  if ((changes.type ?? content.type) !== "deal") {
    Object.assign(changes, { dealTerms: null, redemptionLimit: null });
  }
  const editedContent = { ...content, ...changes };
  checkEdit(content, editedContent);
  throwFieldError(findDateOrderError(editedContent));
  const photoChanges = await replacePhoto(scope, content, scope.input.photoBase64);
  return { ...changes, ...photoChanges, updatedAt: scope.now };
}
