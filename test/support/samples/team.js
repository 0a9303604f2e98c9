import { getRateLimitReference } from "sentby-functions/core/rateLimits.js";
import { BUSINESS_RATE_LIMIT } from "sentby-functions/team/sendInvitations.js";
import { createUniqueEmail } from "../fixtures.js";
import { createConsumer } from "./sampleRecords.js";

// A member who has only `manageTeam` can grant nothing else.
const PERMISSIONS = { manageTeam: true };

/** The rate limit would otherwise refuse repeated calls. */
export function resetInvitationRateLimit({ services, businessId }) {
  return getRateLimitReference(services, BUSINESS_RATE_LIMIT, businessId).delete();
}

async function createInvitationInput(fixture, contact = createUniqueEmail()) {
  await resetInvitationRateLimit(fixture);
  return { contact, permissions: PERMISSIONS };
}

async function prepareInvitationChange(fixture) {
  const { membershipId } = await fixture.owner.inviteMember(await createInvitationInput(fixture));
  return { client: fixture.owner, input: { membershipId } };
}

async function prepareInvitationAnswer(fixture) {
  const client = await createConsumer(fixture);
  await fixture.owner.inviteMember(await createInvitationInput(fixture, client.contact));
  return { client, input: {} };
}

function createMemberSample(fields) {
  return async ({ owner, addMember }) => {
    const member = await addMember();
    return { client: owner, input: { membershipId: member.userId, ...fields } };
  };
}

export const teamSamples = {
  async inviteMember(fixture) {
    return { client: fixture.owner, input: await createInvitationInput(fixture) };
  },
  resendInvitation: prepareInvitationChange,
  revokeInvitation: prepareInvitationChange,
  acceptInvitation: prepareInvitationAnswer,
  declineInvitation: prepareInvitationAnswer,
  setMemberPermission: createMemberSample({ permissionName: "manageTeam", isGranted: true }),
  setMemberListed: createMemberSample({ listed: false }),
  makeOwner: createMemberSample(),
  removeMember: createMemberSample(),
  leaveBusiness: async ({ addMember }) => ({ client: await addMember(), input: {} }),
};
