import { toDateTime } from "sentby-functions/contracts/formatting.js";
import { endDueContent } from "sentby-functions/content/jobs.js";
import { notifyFollowers } from "sentby-functions/followers/notifyFollowers.js";
import { drawFrozenPipesPhoto, drawVanPhoto } from "./contentPhotos.js";
import { demoUsers } from "./logins.js";

const today = toDateTime(Date.now(), "America/Los_Angeles").startOf("day");

function getTime(dayOffset, hour, minute = 0) {
  return today.plus({ days: dayOffset }).set({ hour, minute }).toMillis();
}

function getEndOfDay(dayOffset) {
  return today.plus({ days: dayOffset }).endOf("day").toMillis();
}

async function listPublishedItems() {
  return [
    {
      daysAgo: 110,
      type: "deal",
      title: "Fall water heater tune-up for $79",
      body: "We flush the tank, test the valve and check the anode rod.",
      endsAt: getEndOfDay(-70),
    },
    {
      daysAgo: 60,
      type: "event",
      title: "Open shop day",
      body: "Coffee, donuts and a look at what’s inside your garbage disposal.",
      startsAt: getTime(-45, 10),
      endsAt: getTime(-45, 14),
    },
    {
      daysAgo: 30,
      type: "deal",
      title: "Free leak check",
      body: "We check every faucet, toilet and shutoff valve while we’re there for another job.",
      dealTerms: "With any booked visit. One per household.",
      redemptionLimit: 10,
      endsAt: getEndOfDay(35),
    },
    {
      daysAgo: 24,
      type: "deal",
      title: "$25 off drain cleaning",
      body: "Slow sink or tub? We clear it the same week and leave the room clean.",
      dealTerms: "One per household. Not valid with other offers.",
      redemptionLimit: 20,
      endsAt: getEndOfDay(21),
    },
    {
      daysAgo: 9,
      type: "tip",
      title: "Find your main shutoff today",
      body: "It’s usually where the water line enters the house. Turn it once a year, so it isn’t stuck on the day you need it.",
    },
    {
      daysAgo: 2,
      type: "post",
      title: "A second van is on the road",
      body: "Luis now covers the east side, so most calls get a same-day visit.",
      photoBase64: await drawVanPhoto(),
    },
  ];
}

async function listScheduledItems() {
  return [
    {
      type: "deal",
      title: "$40 off a water heater flush",
      body: "Clear out the sediment and get your hot water back faster.",
      dealTerms: "Tank heaters only.",
      redemptionLimit: 20,
      endsAt: getEndOfDay(30),
      publishAt: getTime(1, 9),
    },
    {
      type: "tip",
      title: "Keep pipes from freezing",
      body: "On nights below 20°F, let one faucet drip and open the cabinets under your sinks.",
      photoBase64: await drawFrozenPipesPhoto(),
      publishAt: getTime(5, 7, 30),
    },
    {
      type: "event",
      title: "Water heater clinic",
      body: "Bring your questions to the shop. We’ll show you how to flush a tank and spot a failing one.",
      startsAt: getTime(27, 10),
      endsAt: getTime(27, 12),
      publishAt: getTime(15, 12),
    },
  ];
}

export async function seedContent({ backend, getClient, setDaysAgo }) {
  const owner = await getClient(demoUsers.owner);
  const applianceOwner = await getClient(demoUsers.owner, "Harbor Appliance Repair");

  async function publishItem(client, { daysAgo, ...item }) {
    setDaysAgo(daysAgo);
    const { contentId } = await client.createContent(item);
    await notifyFollowers(backend.services, { businessId: client.businessId, contentId });
  }

  setDaysAgo(115);
  for (const user of Object.values(demoUsers)) {
    const follower = await backend.signIn(user);
    await follower.followBusiness({ businessId: applianceOwner.businessId });
    await follower.followBusiness({ businessId: owner.businessId });
  }
  for (const item of await listPublishedItems()) await publishItem(owner, item);
  await publishItem(applianceOwner, {
    daysAgo: 5,
    type: "tip",
    title: "Clean the dryer vent twice a year",
    body: "A clogged vent doubles drying time and is the top cause of dryer fires.",
  });

  setDaysAgo(0);
  for (const item of await listScheduledItems()) await owner.createContent(item);
  await owner.createContentDraft({
    type: "post",
    title: "Spring hours",
    body: "From March we’re open Saturdays until 2 PM.",
  });
  await endDueContent(backend.services);
}
