import { createBusiness } from "./createBusiness.js";
import { setOpeningHours } from "./setOpeningHours.js";
import { updateBusinessProfile } from "./updateBusinessProfile.js";

export const businessHandlers = { createBusiness, setOpeningHours, updateBusinessProfile };
