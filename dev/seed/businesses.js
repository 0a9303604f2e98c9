import sharp from "sharp";
import { demoUsers } from "./logins.js";

const PORTLAND = {
  serviceArea: { lat: 45.5234, lng: -122.6762, radiusKm: 25 },
  townName: "Portland, OR",
  timeZone: "America/Los_Angeles",
  countryCode: "US",
};

const WATER_DROP_PATH = "M128 52c30 38 52 64 52 96a52 52 0 0 1-104 0c0-32 22-58 52-96z";
const BOLT_PATH = "M142 48 78 140h42l-8 68 66-96h-44z";

async function drawLogo(path, color) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    <rect width="256" height="256" fill="${color}"/><path d="${path}" fill="#fff"/></svg>`;
  const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  return bytes.toString("base64");
}

export async function seedBusinesses({ backend, setDaysAgo }) {
  async function createBusiness(user, subscriptionStatus, profile) {
    const client = await backend.signIn(user);
    const { businessId } = await client.createBusiness({ ...PORTLAND, ...profile });
    await backend.setSubscriptionStatus(businessId, subscriptionStatus);
  }

  setDaysAgo(380);
  await createBusiness(demoUsers.owner, "active", {
    name: "Harbor Plumbing",
    category: "plumber",
    phone: "503-555-0100",
    address: "1420 SE Water Ave, Portland, OR 97214",
    logoBase64: await drawLogo(WATER_DROP_PATH, "#2F62D4"),
  });
  setDaysAgo(120);
  await createBusiness(demoUsers.owner, "active", {
    name: "Harbor Appliance Repair",
    category: "repair_shop",
    phone: "503-555-0199",
    logoBase64: await drawLogo(BOLT_PATH, "#0F7A6A"),
  });
  setDaysAgo(0);
  await createBusiness(demoUsers.newOwner, "trialing", {
    name: "Elm Street Dental",
    category: "dentist",
    phone: "503-555-0160",
  });
}
