import { exportRecords } from "./exportRecords.js";
import { importCustomers } from "./importCustomers.js";

export const customerFileHandlers = { importCustomers, exportRecords };
