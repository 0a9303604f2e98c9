import { z } from "zod";
import { createBusinessInputSchema, idSchema, positionSchema } from "../fields.js";

const groupShape = { groupId: idSchema };
const cursorShape = { cursor: idSchema.nullish() };

export const groupContracts = {
  searchGroups: {
    access: "signedIn",
    mode: "query",
    schema: z.object({ position: positionSchema }),
  },
  requestToJoinGroup: { access: "owner", schema: createBusinessInputSchema(groupShape) },
  leaveGroup: { access: "owner", schema: createBusinessInputSchema(groupShape) },
  followGroup: { access: "signedIn", schema: z.object(groupShape) },
  unfollowGroup: { access: "signedIn", schema: z.object(groupShape) },
  listFollowedGroups: { access: "signedIn", mode: "query", schema: z.object(cursorShape) },
  listGroupBusinesses: {
    access: "signedIn",
    mode: "query",
    schema: z.object({ ...groupShape, ...cursorShape }),
  },
};
