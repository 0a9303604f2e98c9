import { Argument } from "commander";
import { setSubscriptionStatus } from "sentby-functions/billing/setSubscriptionStatus.js";
import { SUBSCRIPTION_STATUSES } from "sentby-functions/contracts/access.js";
import { queryDocuments } from "sentby-functions/core/documents.js";
import { CommandError } from "../lib/CommandError.js";
import { createIdArgument, createLimitOption } from "./arguments.js";
import { printList } from "./output.js";

const LAST_CODE_POINT = "\u{10FFFF}";

async function printBusinesses(services, namePrefix, { limit }) {
  const query = services.firestore
    .collection("businesses")
    .orderBy("name")
    .startAt(namePrefix)
    .endAt(namePrefix + LAST_CODE_POINT)
    .limit(limit);
  const fieldSets = (await queryDocuments({ services }, query)).map((business) => ({
    businessId: business.id,
    name: business.name,
    town: business.townName,
    phone: business.phone,
    subscription: business.subscriptionStatus,
  }));
  printList(fieldSets, "No business has a name that starts that way.");
}

async function setSubscription(services, businessId, status) {
  const { outcome } = await setSubscriptionStatus(services, { businessId, status });
  if (outcome !== "applied") {
    throw new CommandError(`businessId=${businessId} has a newer billing event; nothing changed`);
  }
  console.log(`Set subscriptionStatus=${status} for businessId=${businessId}.`);
}

export function addBusinessCommands(program, createAction) {
  const businesses = program
    .command("businesses")
    .description("find a business and set its subscription status");
  businesses
    .command("find")
    .description("list the businesses whose name starts with namePrefix (case-sensitive)")
    .argument("<namePrefix>")
    .addOption(createLimitOption())
    .action(createAction(printBusinesses));
  businesses
    .command("set-subscription")
    .description("set the subscription status")
    .addArgument(createIdArgument("businessId"))
    .addArgument(new Argument("<status>", "the new status").choices(SUBSCRIPTION_STATUSES))
    .action(createAction(setSubscription));
}
