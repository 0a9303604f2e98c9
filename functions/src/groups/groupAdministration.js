import { geohashForLocation } from "geofire-common";
import { z } from "zod";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  positionSchema,
} from "../contracts/fields.js";
import { MAX_NAME_LENGTH } from "../contracts/limits.js";
import { runBusinessTransaction } from "../core/businessScope.js";
import { queryDocuments } from "../core/documents.js";
import { parseOperatorInput } from "../core/input.js";
import { deleteRecord, findRecord, updateRecord } from "../core/records.js";
import { createNotFoundRefusal } from "../core/refusals.js";
import { getGroupCollection } from "./groupRecords.js";

// The operator's side of groups. No operation exposes these functions; `npm run admin` does.

const groupSchema = z.object({
  name: createRequiredTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: "Enter a name." }),
  area: positionSchema,
  townName: createOptionalTextSchema({ maxLength: 120 }),
  description: createOptionalTextSchema({ maxLength: 300 }),
});

/** Creates a group from the unvalidated `input` `{ name, area, townName?, description? }`. */
export async function createGroup(services, input) {
  const fields = parseOperatorInput(groupSchema, input);
  const reference = await getGroupCollection({ services }).add({
    ...fields,
    geohash: geohashForLocation([fields.area.lat, fields.area.lng]),
    createdAt: services.clock.getNow(),
  });
  return { groupId: reference.id };
}

export function listGroups(services, { limit }) {
  const query = getGroupCollection({ services }).orderBy("createdAt", "desc").limit(limit);
  return queryDocuments({ services }, query);
}

/** Returns the undecided requests to all groups, oldest first. */
export function listJoinRequests(services, { limit }) {
  const query = services.firestore
    .collectionGroup("groupMemberships")
    .where("status", "==", "requested")
    .orderBy("requestedAt")
    .limit(limit);
  return queryDocuments({ services }, query);
}

function decideJoinRequest(services, { businessId, groupId }, applyDecision) {
  return runBusinessTransaction(services, businessId, async (scope) => {
    const request = await findRecord(scope, "groupMemberships", groupId);
    if (request?.status !== "requested") {
      throw createNotFoundRefusal(
        `No open join request has businessId=${businessId} and groupId=${groupId}.`,
      );
    }
    applyDecision(scope, request);
  });
}

export function approveJoinRequest(services, ids) {
  return decideJoinRequest(services, ids, (scope, request) =>
    updateRecord(scope, "groupMemberships", request, { status: "member", joinedAt: scope.now }),
  );
}

export function declineJoinRequest(services, ids) {
  return decideJoinRequest(services, ids, (scope, request) =>
    deleteRecord(scope, "groupMemberships", request),
  );
}
