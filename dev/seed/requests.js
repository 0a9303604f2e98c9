import { runTransaction } from "sentby-functions/core/transactions.js";
import { markRequestOpened, resolveReviewLink } from "sentby-functions/requests/reviewLinks.js";
import { demoUsers } from "./logins.js";

const OPEN_DELAY_DAYS = 0.1;

const UNANSWERED_REQUESTS = [
  { name: "Grace Kim", daysAgo: 10, channel: "sms", sender: demoUsers.fieldPro, wasOpened: true },
  { name: "Priya Nair", daysAgo: 5, channel: "email", sender: demoUsers.officePro },
  {
    name: "Joe Lindqvist",
    daysAgo: 3,
    channel: "sms",
    sender: demoUsers.fieldPro,
    hasFailed: true,
  },
  { name: "Ben Carter", daysAgo: 2, channel: "email", sender: demoUsers.owner },
  {
    name: "Will Sorensen",
    businessName: "Harbor Appliance Repair",
    daysAgo: 7,
    channel: "sms",
    sender: demoUsers.owner,
  },
];

function openLink(services, url) {
  return runTransaction({ services }, async (scope) => {
    const { business, request } = await resolveReviewLink(scope, url.split("/").pop());
    await markRequestOpened({ ...scope, business }, request);
  });
}

export async function seedRequests({ backend, getClient, setDaysAgo }) {
  const applianceOwner = await getClient(demoUsers.owner, "Harbor Appliance Repair");
  await applianceOwner.updateRequestMessage({
    message:
      "Hi {first name}, it’s Nora at {business name}. Is everything running well? We’d love to hear.",
  });

  for (const request of UNANSWERED_REQUESTS) {
    const client = await getClient(request.sender, request.businessName);
    const customers = backend.services.firestore.collection(
      `businesses/${client.businessId}/customers`,
    );
    const { docs } = await customers.where("name", "==", request.name).get();
    setDaysAgo(request.daysAgo);
    // The job that ends the seed fails a send from the user's phone that was never confirmed.
    const { url } = await client.sendReviewRequest({
      customerId: docs[0].id,
      channel: request.channel,
      fromOwnPhone: request.hasFailed,
    });
    if (request.wasOpened) {
      setDaysAgo(request.daysAgo - OPEN_DELAY_DAYS);
      await openLink(backend.services, url);
    }
  }
}
