import { acceptInvitation, declineInvitation } from "./answerInvitations.js";
import {
  leaveBusiness,
  makeOwner,
  removeMember,
  setMemberListed,
  setMemberPermission,
} from "./changeMembers.js";
import { inviteMember, resendInvitation, revokeInvitation } from "./sendInvitations.js";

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
