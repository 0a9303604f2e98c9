import { sortBy } from "es-toolkit";
import { mapWeekdays } from "../contracts/openingHours.js";
import { updateBusiness } from "../core/businessScope.js";

export function setOpeningHours(scope) {
  const { openingHours } = scope.input;
  updateBusiness(scope, {
    openingHours:
      openingHours && mapWeekdays((weekday) => sortBy(openingHours[weekday], ["opensAt"])),
  });
}
