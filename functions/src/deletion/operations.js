import { deleteAccount, listSoleOwnedBusinesses } from "./deleteAccount.js";
import { deleteBusiness } from "./deleteBusiness.js";

export const deletionHandlers = { listSoleOwnedBusinesses, deleteAccount, deleteBusiness };
