import { demoUsers } from "./logins.js";

const DAY_MS = 24 * 60 * 60 * 1000;

// [customer, answer, days ago]. An answer that is a customer's full name is linked to them.
const FEATURED_ANSWERS = [
  ["Maria Okafor", "Ben Carter", 349],
  ["Priya Nair", "Google", 239],
  ["Tom Becker", "Maria Okafor", 23],
  ["Sam Whitlock", "Ben Carter", 5],
  ["Joe Lindqvist", "my neighbor ben", 3],
  ["Dana Reyes", "Maria Okafor", 12 / (24 * 60)],
];

// Given in order, newest first, to the other customers of each period.
// prettier-ignore
const RECENT_ANSWERS = [
  "Priya Nair", "Hardware store", "Maria Okafor", "Google", "Ben Carter", "Maria Okafor",
  "Saw your van", "hardware store", "Maria Okafor", "Beatriz Huang", "Ben Carter", "Priya Nair",
  "Maria Okafor", "Nextdoor", "Hardware store", "Google", "Ben Carter", "Maria Okafor",
  "Felix Jimenez",
];
// prettier-ignore
const OLDER_ANSWERS = [
  "my neighbor ben", "Ben Carter", "Google", "Beatriz Huang", "Ben Carter", "Nextdoor", "Google",
  "Hardware store", "Ben Carter", "Priya Nair", "My realtor", "google", "Ben Carter",
  "Saw your van", "Aaron Abbott", "Ben Carter", "Beatriz Huang", "Nextdoor", "Ben Carter",
];

// [customer, author, channel, days ago, text]
// prettier-ignore
const THANK_YOU_NOTES = [
  ["Maria Okafor", "owner", "sms", 21, "Hi Maria, thank you for recommending Harbor Plumbing again. Your next service call is on us!"],
  ["Ben Carter", "owner", "email", 140, "Ben, you have sent us more neighbors than any ad we ever ran. Thank you."],
  ["Ben Carter", "fieldPro", null, 2, "Dropped off a coffee card after the job next door."],
  ["Priya Nair", "officePro", "email", 8, "Hi Priya, thank you for recommending Harbor Plumbing. It means a lot to us!"],
  ["Beatriz Huang", "owner", null, 30, "Mailed a handwritten card."],
];

/** Spreads `answers` evenly over the `customers` whose first job was in the given range of days. */
function assignAnswers(answers, customers, { minDaysAgo, maxDaysAgo }) {
  const candidates = customers
    .map(({ name, createdAt }) => ({ name, daysAgo: (Date.now() - createdAt) / DAY_MS }))
    .filter(({ name }) => !FEATURED_ANSWERS.some(([featuredName]) => featuredName === name))
    .filter(({ daysAgo }) => daysAgo > minDaysAgo && daysAgo < maxDaysAgo)
    .sort((first, second) => first.daysAgo - second.daysAgo);
  return answers.map((answer, index) => {
    const { name, daysAgo } = candidates[Math.floor((index * candidates.length) / answers.length)];
    return [name, answer, daysAgo - 1];
  });
}

export async function seedReferrals({ backend, getClient, setDaysAgo }) {
  const listCustomers = ({ businessId }) =>
    backend.listDocuments(`businesses/${businessId}/customers`);
  const findId = (customers, name) => customers.find((customer) => customer.name === name).id;

  async function addAnswers(client, customers, answers) {
    for (const [name, referrerText, daysAgo] of answers) {
      setDaysAgo(daysAgo);
      await client.addReferralAnswer({ customerId: findId(customers, name), referrerText });
    }
  }

  const owner = await getClient(demoUsers.owner);
  const customers = await listCustomers(owner);
  await addAnswers(owner, customers, [
    ...FEATURED_ANSWERS,
    ...assignAnswers(OLDER_ANSWERS, customers, { minDaysAgo: 95, maxDaysAgo: 330 }),
    ...assignAnswers(RECENT_ANSWERS, customers, { minDaysAgo: 12, maxDaysAgo: 85 }),
  ]);
  for (const [name, login, channel, daysAgo, text] of THANK_YOU_NOTES) {
    const author = await getClient(demoUsers[login]);
    setDaysAgo(daysAgo);
    await author.addThankYouNote({ customerId: findId(customers, name), channel, text });
  }

  const applianceOwner = await getClient(demoUsers.owner, "Harbor Appliance Repair");
  await addAnswers(applianceOwner, await listCustomers(applianceOwner), [
    ["Raj Mehta", "Helen Strand", 60],
    ["Carla Dunn", "Harbor Plumbing", 32],
  ]);
}
