import { approveJoinRequest, createGroup } from "sentby-functions/groups/groupAdministration.js";
import { demoUsers } from "./logins.js";

const GROUPS = {
  eastside: {
    name: "Inner Eastside Business Association",
    area: { lat: 45.5146, lng: -122.6531 },
    townName: "Portland, OR",
    description: "Shops and trades between the river and 20th Avenue. Breakfast on first Fridays.",
  },
  trades: {
    name: "Rose City Trades Guild",
    area: { lat: 45.5602, lng: -122.6445 },
    townName: "Portland, OR",
    description: "Licensed plumbers, electricians and builders who send each other work.",
  },
  milwaukie: {
    name: "Milwaukie Main Street Merchants",
    area: { lat: 45.4462, lng: -122.6393 },
    townName: "Milwaukie, OR",
    description: "Independent businesses in and around downtown Milwaukie.",
  },
  westside: {
    name: "Westside Chamber of Commerce",
    area: { lat: 45.4871, lng: -122.8037 },
    townName: "Beaverton, OR",
    description: "Networking, training and a member directory for the west side.",
  },
  eastCounty: {
    name: "East County Business Network",
    area: { lat: 45.4982, lng: -122.4315 },
    townName: "Gresham, OR",
    description: "Family-run businesses from Gresham to Troutdale.",
  },
};

export async function seedGroups({ backend, getClient, setDaysAgo }) {
  const groupIds = {};
  setDaysAgo(300);
  for (const [key, group] of Object.entries(GROUPS)) {
    groupIds[key] = (await createGroup(backend.services, group)).groupId;
  }

  async function joinGroup(owner, groupId) {
    await owner.requestToJoinGroup({ groupId });
    await approveJoinRequest(backend.services, { businessId: owner.businessId, groupId });
  }

  const plumbingOwner = await getClient(demoUsers.owner);
  await joinGroup(plumbingOwner, groupIds.eastside);
  setDaysAgo(90);
  await joinGroup(plumbingOwner, groupIds.trades);
  await joinGroup(await getClient(demoUsers.owner, "Harbor Appliance Repair"), groupIds.eastside);
  setDaysAgo(3);
  await plumbingOwner.requestToJoinGroup({ groupId: groupIds.westside });
}
