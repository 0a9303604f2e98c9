import { mapWeekdays } from "sentby-functions/contracts/openingHours.js";
import { demoUsers } from "./logins.js";

const WEEKDAY_SHIFTS = [{ opensAt: "08:00", closesAt: "18:00" }];
const REPAIR_SHOP_SHIFTS = [
  { opensAt: "09:00", closesAt: "12:30" },
  { opensAt: "13:30", closesAt: "17:00" },
];

export async function seedProfile({ getClient }) {
  const plumbingOwner = await getClient(demoUsers.owner);
  await plumbingOwner.updateBusinessProfile({
    description:
      "Family-run plumbers serving Portland since 2009. Leaks, drains, water heaters and repipes, with the price agreed before we start.",
    website: "harborplumbing.example",
    googleReviewUrl: "https://g.page/r/CHarborPlumbingDemo/review",
  });
  await plumbingOwner.setOpeningHours({
    openingHours: {
      ...mapWeekdays(() => WEEKDAY_SHIFTS),
      saturday: [{ opensAt: "09:00", closesAt: "14:00" }],
      sunday: [],
    },
  });

  const repairOwner = await getClient(demoUsers.owner, "Harbor Appliance Repair");
  await repairOwner.setOpeningHours({
    openingHours: { ...mapWeekdays(() => REPAIR_SHOP_SHIFTS), saturday: [], sunday: [] },
  });
}
