import { addContact, requestContactCode } from "./addContact.js";
import { listAccounts } from "./listAccounts.js";
import { setDisplayName } from "./setDisplayName.js";

export const accountHandlers = { listAccounts, setDisplayName, requestContactCode, addContact };
