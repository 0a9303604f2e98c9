import { z } from "zod";
import { PERMISSION_NAMES } from "../access.js";
import { contactTextSchema, createBusinessInputSchema, idSchema } from "../fields.js";

/** A permission that is left out is not granted. */
const permissionsSchema = z.strictObject(
  Object.fromEntries(PERMISSION_NAMES.map((name) => [name, z.boolean().default(false)])),
);

function createMembershipInputSchema(shape) {
  return createBusinessInputSchema({ membershipId: idSchema, ...shape });
}

export const teamContracts = {
  inviteMember: {
    access: "manageTeam",
    requiresSubscription: true,
    schema: createBusinessInputSchema({
      contact: contactTextSchema,
      permissions: permissionsSchema,
    }),
  },
  resendInvitation: {
    access: "manageTeam",
    requiresSubscription: true,
    schema: createMembershipInputSchema(),
  },
  revokeInvitation: { access: "manageTeam", schema: createMembershipInputSchema() },
  acceptInvitation: { access: "signedIn", schema: createBusinessInputSchema() },
  declineInvitation: { access: "signedIn", schema: createBusinessInputSchema() },
  setMemberPermission: {
    access: "manageTeam",
    schema: createMembershipInputSchema({
      permissionName: z.enum(PERMISSION_NAMES),
      isGranted: z.boolean(),
    }),
  },
  setMemberListed: {
    access: "manageTeam",
    schema: createMembershipInputSchema({ listed: z.boolean() }),
  },
  makeOwner: { access: "owner", schema: createMembershipInputSchema() },
  removeMember: { access: "manageTeam", schema: createMembershipInputSchema() },
  leaveBusiness: { access: "member", schema: createBusinessInputSchema() },
};
