import Team from ".";
import InviteMember from "./InviteMember";
import Member from "./Member";
import { getInvitationsQuery, getMembersQuery } from "./queries";

export const teamRoutes = [
  {
    name: "Team",
    component: Team,
    areas: ["business"],
    getPrefetchQueries: ({ businessId }) => [
      getMembersQuery(businessId),
      getInvitationsQuery(businessId),
    ],
    help: {
      title: "Your team",
      steps: [
        "Invite someone by email or mobile number. They have 7 days to accept.",
        "Tap a member to change what they can do, or an invitation to resend or revoke it.",
        "To leave this business, tap your own name.",
      ],
    },
  },
  {
    name: "InviteMember",
    component: InviteMember,
    areas: ["business"],
    help: {
      title: "Inviting someone",
      steps: [
        "Type their email or mobile number, or pick it from your contacts.",
        "Choose what they can do. You can change it at any time.",
        "They install Sentby, sign in with that email or number, and tap Accept.",
      ],
    },
  },
  {
    name: "Member",
    component: Member,
    areas: ["business"],
    help: {
      title: "Permissions",
      steps: [
        "Each switch saves by itself and reaches their phone right away.",
        "Show on page puts their name on your public page, never their email or number.",
        "To hand over the business, make someone an owner, then leave. A business always keeps one owner.",
      ],
    },
  },
];
