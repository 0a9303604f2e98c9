import { range } from "es-toolkit";
import { MAX_GROUPS_PER_BUSINESS } from "sentby-functions/contracts/groups.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";
import { joinGroup } from "../../support/team.js";

const backend = setUpBackend();

async function searchGroupNames(position) {
  const { groups } = await (await backend.createUser()).searchGroups({ position });
  return groups.map(({ name }) => name);
}

describe("search", () => {
  test("lists the groups within 50 km, nearest first", async () => {
    await backend.addGroup({ name: "44 km", area: { lat: 40.4, lng: -100 } });
    await backend.addGroup({ name: "56 km", area: { lat: 40.5, lng: -100 } });
    await backend.addGroup({ name: "1 km", area: { lat: 39.99, lng: -100 } });

    expect(await searchGroupNames({ lat: 40, lng: -100 })).toEqual(["1 km", "44 km"]);
  });

  test("gives each group's distance", async () => {
    await backend.addGroup({ area: { lat: 30.1, lng: -90 } });
    const user = await backend.createUser();

    const { groups } = await user.searchGroups({ position: { lat: 30, lng: -90 } });

    expect(groups[0].distanceKm).toBeCloseTo(11.1, 1);
  });

  test("finds a group across the prime meridian", async () => {
    await backend.addGroup({ name: "Greenwich", area: { lat: 51.48, lng: 0.02 } });

    expect(await searchGroupNames({ lat: 51.5, lng: -0.12 })).toEqual(["Greenwich"]);
  });

  test("keeps the nearest group when the area has more groups than one search reads", async () => {
    const farArea = { lat: 34.75, lng: -80.25 };
    await Promise.all(range(45).map(() => backend.addGroup({ name: "Far", area: farArea })));
    await backend.addGroup({ name: "Near", area: { lat: 35.001, lng: -80 } });

    const names = await searchGroupNames({ lat: 35, lng: -80 });

    expect(names[0]).toBe("Near");
    expect(names.length).toBeLessThanOrEqual(40);
  });
});

describe("joining", () => {
  test("stores a request to join", async () => {
    const { owner, getRecord } = await backend.createEmptyBusinessFixture();
    const groupId = await backend.addGroup();

    await owner.requestToJoinGroup({ groupId });

    expect(await getRecord("groupMemberships", groupId)).toMatchObject({
      status: "requested",
      groupName: "Eastside Chamber",
    });
  });

  test("keeps a membership when the business asks to join again", async () => {
    const { owner, getRecord } = await backend.createEmptyBusinessFixture();
    const groupId = await backend.addGroup();
    await joinGroup(backend, owner, groupId);

    await owner.requestToJoinGroup({ groupId });

    expect((await getRecord("groupMemberships", groupId)).status).toBe("member");
  });

  test("rejects an unknown group", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();

    await expect(owner.requestToJoinGroup({ groupId: "unknown" })).rejects.toMatchObject({
      code: "not-found",
    });
  });

  test("rejects a request past the limit of groups", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const [lastId, ...otherIds] = await Promise.all(
      range(MAX_GROUPS_PER_BUSINESS + 1).map(() => backend.addGroup()),
    );
    for (const groupId of otherIds) await owner.requestToJoinGroup({ groupId });

    await expect(owner.requestToJoinGroup({ groupId: lastId })).rejects.toMatchObject({
      details: { reason: "group_limit_reached" },
    });
  });

  test("takes a business that leaves out of the group's list", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const groupId = await backend.addGroup();
    await joinGroup(backend, owner, groupId);

    await owner.leaveGroup({ groupId });

    expect((await owner.listGroupBusinesses({ groupId })).businesses).toEqual([]);
  });
});

describe("consumers", () => {
  test("lists a followed group", async () => {
    const consumer = await backend.createUser();
    const groupId = await backend.addGroup();

    await consumer.followGroup({ groupId });

    expect(await consumer.listFollowedGroups()).toMatchObject({
      groups: [{ groupId, name: "Eastside Chamber" }],
      nextCursor: null,
    });
  });

  test("does not list an unfollowed group", async () => {
    const consumer = await backend.createUser();
    const groupId = await backend.addGroup();
    await consumer.followGroup({ groupId });

    await consumer.unfollowGroup({ groupId });

    expect((await consumer.listFollowedGroups()).groups).toEqual([]);
  });

  test("shows a member's live content and not its scheduled content", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const groupId = await backend.addGroup();
    await joinGroup(backend, owner, groupId);
    const post = { type: "post", body: "Details" };
    await owner.createContent({ ...post, title: "Live" });
    await owner.createContent({ ...post, title: "Later", publishAt: Date.now() + 3_600_000 });
    const consumer = await backend.createUser();

    const { businesses } = await consumer.listGroupBusinesses({ groupId });

    expect(businesses).toMatchObject([{ name: "Cedar Plumbing", content: [{ title: "Live" }] }]);
  });

  test("does not show a business whose request is undecided", async () => {
    const { owner } = await backend.createEmptyBusinessFixture();
    const groupId = await backend.addGroup();
    await owner.requestToJoinGroup({ groupId });

    expect((await owner.listGroupBusinesses({ groupId })).businesses).toEqual([]);
  });
});
