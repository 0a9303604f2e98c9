import {
  approveJoinRequest,
  createGroup,
  declineJoinRequest,
  listGroups,
  listJoinRequests,
} from "sentby-functions/groups/groupAdministration.js";
import { createIdArgument, createLimitOption, parseNumber } from "./arguments.js";
import { addBusinessNames } from "./businessNames.js";
import { printList } from "./output.js";

async function addGroup(services, { name, lat, lng, town, description }) {
  const input = { name, area: { lat, lng }, townName: town, description };
  const { groupId } = await createGroup(services, input);
  console.log(`Created groupId=${groupId}.`);
}

async function printGroups(services, { limit }) {
  const fieldSets = (await listGroups(services, { limit })).map((group) => ({
    groupId: group.id,
    name: group.name,
    town: group.townName,
    position: `${group.area.lat}, ${group.area.lng}`,
  }));
  printList(fieldSets, "No groups.");
}

async function printJoinRequests(services, { limit }) {
  const requests = await addBusinessNames(services, await listJoinRequests(services, { limit }));
  const fieldSets = requests.map((request) => ({
    businessId: request.businessId,
    groupId: request.groupId,
    business: request.businessName,
    group: request.groupName,
    requestedAt: request.requestedAt,
  }));
  printList(fieldSets, "No join requests.");
}

async function approveRequest(services, businessId, groupId) {
  await approveJoinRequest(services, { businessId, groupId });
  console.log(`Added businessId=${businessId} to groupId=${groupId}.`);
}

async function declineRequest(services, businessId, groupId) {
  await declineJoinRequest(services, { businessId, groupId });
  console.log(`Declined the request of businessId=${businessId} to join groupId=${groupId}.`);
}

export function addGroupCommands(program, createAction) {
  const groups = program.command("groups").description("create groups and decide join requests");
  groups
    .command("create")
    .description("create a group")
    .requiredOption("--name <name>", "the group's name")
    .requiredOption("--lat <degrees>", "the latitude of its center", parseNumber)
    .requiredOption("--lng <degrees>", "the longitude of its center", parseNumber)
    .option("--town <name>", 'shown under the name, such as "Portland, OR"')
    .option("--description <text>", "shown in search results and on the group's page")
    .action(createAction(addGroup));
  groups
    .command("list")
    .description("list groups, newest first")
    .addOption(createLimitOption())
    .action(createAction(printGroups));
  groups
    .command("requests")
    .description("list open join requests, oldest first")
    .addOption(createLimitOption())
    .action(createAction(printJoinRequests));
  groups
    .command("approve")
    .description("make the business a member")
    .addArgument(createIdArgument("businessId"))
    .addArgument(createIdArgument("groupId"))
    .action(createAction(approveRequest));
  groups
    .command("decline")
    .description("delete the join request")
    .addArgument(createIdArgument("businessId"))
    .addArgument(createIdArgument("groupId"))
    .action(createAction(declineRequest));
}
