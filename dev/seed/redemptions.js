import { getContacts } from "sentby-functions/contracts/contacts.js";
import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { findOrCreateReferralLink } from "sentby-functions/leads/referralLinks.js";
import { submitLead } from "sentby-functions/leads/submitLead.js";
import { createRandomCode, issueRedemption } from "sentby-functions/redemptions/issueRedemption.js";
import { demoUsers } from "./logins.js";

const DRAIN_DEAL = "$25 off drain cleaning";
const LEAK_DEAL = "Free leak check";

/** Returns the events to replay, oldest first. One without `operationName` stays pending. */
function listRedemptionEvents(otherNames) {
  const createSeries = (title, { count, firstDaysAgo }) =>
    otherNames.splice(0, count).map((name, index) => ({
      name,
      title,
      daysAgo: firstDaysAgo - index * 1.95,
      operationName: "confirmRedemption",
    }));
  return [
    ...createSeries(LEAK_DEAL, { count: 8, firstDaysAgo: 28.3 }),
    ...createSeries(DRAIN_DEAL, { count: 10, firstDaysAgo: 22.2 }),
    { name: "Maria Okafor", title: LEAK_DEAL, daysAgo: 12.2, operationName: "confirmRedemption" },
    { name: "Maria Okafor", title: DRAIN_DEAL, daysAgo: 9.2, operationName: "confirmRedemption" },
    { name: "Grace Kim", title: DRAIN_DEAL, daysAgo: 8.3, operationName: "declineRedemption" },
    { name: "Ben Carter", title: LEAK_DEAL, daysAgo: 6 },
    { name: "Sam Whitlock", title: LEAK_DEAL, daysAgo: 5.2, operationName: "confirmRedemption" },
    { name: "Tom Becker", title: DRAIN_DEAL, daysAgo: 0.13, operationName: "confirmRedemption" },
    { name: "Priya Nair", title: DRAIN_DEAL, daysAgo: 0.03 },
  ].sort((first, second) => second.daysAgo - first.daysAgo);
}

export async function seedRedemptions({ backend, getClient, setDaysAgo }) {
  const { services } = backend;
  const members = [await getClient(demoUsers.fieldPro), await getClient(demoUsers.owner)];
  const { businessId } = members[0];
  const customers = await backend.listDocuments(`businesses/${businessId}/customers`);
  const deals = await backend.listDocuments(`businesses/${businessId}/content`);
  const findCustomer = (name) => customers.find((customer) => customer.name === name);
  const otherNames = customers
    .filter(({ phone }) => phone?.startsWith("+1971")) // No featured customer has this area code.
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(({ name }) => name);

  for (const [index, event] of listRedemptionEvents(otherNames).entries()) {
    const customer = findCustomer(event.name);
    const contentId = deals.find(({ title }) => title === event.title).id;
    setDaysAgo(event.daysAgo);
    const { id: redemptionId } = await runBusinessTransaction(services, businessId, (scope) =>
      issueRedemption(scope, {
        contentId,
        customer,
        contacts: getContacts(customer),
        code: createRandomCode(),
      }),
    );
    const member = members[index % 3 === 0 ? 1 : 0];
    if (event.operationName) await member[event.operationName]({ redemptionId });
  }

  setDaysAgo(0.08);
  const token = await runBusinessTransaction(services, businessId, (scope) =>
    findOrCreateReferralLink(scope, findCustomer("Maria Okafor").id),
  );
  const fields = {
    name: "Nina Brooks",
    contact: "(503) 555-0171",
    message: "Our kitchen faucet drips and the shutoff valve is stuck. Mornings are best.",
  };
  await submitLead(services, { token, fields, clientAddress: "192.0.2.1" });
}
