import { mapWeekdays } from "sentby-functions/contracts/openingHours.js";
import { setUpBackend } from "../support/server/setUpBackend.js";
import { findAccessibilityViolations, setUpBrowser } from "../support/server/setUpBrowser.js";

const backend = setUpBackend();
const { openPage } = setUpBrowser();

test.each(["light", "dark"])(
  "About and Hours have no accessibility violation in %s mode",
  async (colorScheme) => {
    const { owner, businessId } = await backend.createEmptyBusinessFixture({ address: "1 Elm St" });
    await owner.updateBusinessProfile({ description: "Since 2009.", website: "cedar.example" });
    await owner.setOpeningHours({
      openingHours: mapWeekdays(() => [{ opensAt: "08:00", closesAt: "18:00" }]),
    });

    const page = await openPage(backend.getPageUrl(`/b/${businessId}`), { colorScheme });

    expect(await findAccessibilityViolations(page)).toEqual([]);
  },
);
