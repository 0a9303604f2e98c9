import { minBy } from "es-toolkit";
import { MAX_GROUPS_PER_BUSINESS } from "sentby-functions/contracts/groups.js";
import { BUSINESS_INPUT } from "../fixtures.js";
import { joinGroup } from "../team.js";

/** Creates a group, and leaves the oldest one to keep the business well under its limit. */
async function createJoinableGroupId({ owner, addGroup, listRecords }) {
  const groupMemberships = await listRecords("groupMemberships");
  if (groupMemberships.length >= MAX_GROUPS_PER_BUSINESS / 2) {
    const { groupId } = minBy(groupMemberships, ({ requestedAt }) => requestedAt.getTime());
    await owner.leaveGroup({ groupId });
  }
  return addGroup();
}

async function createJoinedGroupId(fixture) {
  const groupId = await createJoinableGroupId(fixture);
  await joinGroup(fixture, fixture.owner, groupId);
  return groupId;
}

async function prepareJoinedGroup(fixture) {
  return { client: fixture.owner, input: { groupId: await createJoinedGroupId(fixture) } };
}

export const groupSamples = {
  async searchGroups({ owner }) {
    const { lat, lng } = BUSINESS_INPUT.serviceArea;
    return { client: owner, input: { position: { lat, lng } } };
  },

  async requestToJoinGroup(fixture) {
    return { client: fixture.owner, input: { groupId: await createJoinableGroupId(fixture) } };
  },

  leaveGroup: prepareJoinedGroup,
  listGroupBusinesses: prepareJoinedGroup,

  async followGroup({ createUser, addGroup }) {
    return { client: await createUser(), input: { groupId: await addGroup() } };
  },

  async unfollowGroup(fixture) {
    const { client, input } = await groupSamples.followGroup(fixture);
    await client.followGroup(input);
    return { client, input };
  },

  async listFollowedGroups(fixture) {
    const { client } = await groupSamples.unfollowGroup(fixture);
    return { client, input: {} };
  },
};
