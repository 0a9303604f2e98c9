import { acceptInvitation, declineInvitation } from "./answerInvitations.js";
import {
  leaveBusiness,
  makeOwner,
  preloadMemberUser,
  removeMember,
  setMemberListed,
  setMemberPermission,
} from "./changeMembers.js";
import {
  inviteMember,
  preloadEmailChecks,
  resendInvitation,
  revokeInvitation,
} from "./sendInvitations.js";

export const teamHandlers = {
  inviteMember,
  resendInvitation,
  revokeInvitation,
  acceptInvitation,
  declineInvitation,
  setMemberPermission,
  setMemberListed,
  makeOwner,
  removeMember,
  leaveBusiness,
};

export const teamPreloaders = { inviteMember: preloadEmailChecks, removeMember: preloadMemberUser };
