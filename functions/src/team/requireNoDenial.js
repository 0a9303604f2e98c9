import { createPermissionRefusal } from "../core/refusals.js";

/** Throws a 403 refusal if `denial`, a result of a rule in contracts/team.js, is a message. */
export function requireNoDenial(denial) {
  if (denial) throw createPermissionRefusal(denial);
}
