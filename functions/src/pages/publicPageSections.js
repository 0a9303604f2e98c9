import { dealsSection, updatesSection } from "../content/liveContent.js";

/**
 * The public business page's sections besides its reviews, in display order. Each is
 * `{ slot, templateName, load }`; see docs/pages.md.
 */
export const publicPageSections = [dealsSection, updatesSection];
