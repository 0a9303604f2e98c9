import { runBusinessTransaction } from "sentby-functions/core/businessScope.js";
import { createCustomerRecord } from "sentby-functions/customers/customerRecords.js";

// prettier-ignore
export const FIRST_NAMES = [
  "Aaron", "Beatriz", "Caleb", "Denise", "Elena", "Felix", "Gwen", "Hiro", "Imani", "José",
  "Ken", "Leah", "Marcus", "Naomi", "Owen", "Paula", "Quentin", "Renée", "Stefan", "Tessa",
  "Uma", "Victor", "Wendy", "Xavier", "Yasmin", "Zoë", "Andre", "Bridget", "Colin", "Dolores",
  "Emmett", "Farah", "Gordon", "Hannah", "Isaac", "Joanne", "Keith",
];
// prettier-ignore
export const LAST_NAMES = [
  "Abbott", "Brennan", "Castillo", "Dawson", "Eriksen", "Fischer", "Gallagher", "Huang", "Ibarra",
  "Jensen", "Kowalski", "Lambert", "McAllister", "Nguyen", "O’Connell", "Patel", "Quinn", "Rossi",
  "Sandoval", "Tanaka", "Underwood", "Vega", "Walsh", "Yoder", "Zimmerman", "Ashford", "Boyd",
  "Chaudhry", "Delgado", "Ellison", "Foster", "Greenberg", "Holloway", "Iverson", "Jimenez",
  "Kaplan", "Larsen", "Muñoz", "Novak", "Ortega", "Pruitt",
];
const GENERATED_CUSTOMER_COUNT = 140;

// [name, phone, email, days since the first job]
const FEATURED_CUSTOMERS = [
  ["Ben Carter", "+15035550131", "ben.carter@example.com", 372],
  ["Maria Okafor", "+15035550118", "maria@example.com", 350],
  ["Priya Nair", "+15035550125", "priya.nair@example.com", 240],
  ["Tom Becker", "+15035550153", "tom.becker@example.com", 25],
  ["Grace Kim", "+15035550164", "grace.kim@example.com", 11],
  ["Sam Whitlock", "+15035550149", "sam.whitlock@example.com", 6],
  ["Joe Lindqvist", "+15035550136", null, 4],
  ["Dana Reyes", "+15035550107", "dana.reyes@example.com", 1],
  ["Omar Haddad", null, "omar@example.com", 0.01],
  ["Alex Moreno", "+15035550142", "alex.moreno@example.com", 0.001],
];

const APPLIANCE_CUSTOMERS = [
  ["Helen Strand", "+15035550181", "helen.strand@example.com", 96],
  ["Raj Mehta", "+15035550182", null, 61],
  ["Carla Dunn", null, "carla.dunn@example.com", 33],
  ["Will Sorensen", "+15035550184", "will.sorensen@example.com", 8],
];

function generateCustomer(_, index) {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[(index * 7) % LAST_NAMES.length];
  // 555-0100 to 555-0199 are reserved for fiction in every area code.
  const phone = `+1${index < 100 ? 971 : 360}55501${String(index % 100).padStart(2, "0")}`;
  const mailbox = `${firstName}.${lastName}`.normalize("NFD").replace(/[^\w.]/g, "");
  return [
    `${firstName} ${lastName}`,
    index % 9 === 4 ? null : phone,
    index % 9 === 7 ? null : `${mailbox.toLowerCase()}@example.com`,
    368 - index * 2.55,
  ];
}

export async function seedCustomers({ backend, findBusinessId, setDaysAgo }) {
  async function createCustomers(businessName, rows) {
    const businessId = await findBusinessId(businessName);
    await runBusinessTransaction(backend.services, businessId, (scope) => {
      for (const [name, phone, email, dayCount] of rows) {
        setDaysAgo(dayCount);
        createCustomerRecord({ ...scope, now: backend.clock.getNow() }, { name, phone, email });
      }
    });
  }

  const generatedCustomers = Array.from({ length: GENERATED_CUSTOMER_COUNT }, generateCustomer);
  await createCustomers("Harbor Plumbing", [...FEATURED_CUSTOMERS, ...generatedCustomers]);
  await createCustomers("Harbor Appliance Repair", APPLIANCE_CUSTOMERS);
}
