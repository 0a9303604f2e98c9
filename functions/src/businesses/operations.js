import { createBusiness } from "./createBusiness.js";

export const businessHandlers = { createBusiness };
