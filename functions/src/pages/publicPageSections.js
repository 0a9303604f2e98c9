import { aboutSection, hoursSection, openStatusSection } from "../businesses/publicPageSections.js";
import { dealsSection, updatesSection } from "../content/liveContent.js";
import { groupsSection } from "../groups/publicPageSection.js";
import { teamSection } from "../team/publicPageSection.js";

/**
 * The public business page's sections besides its reviews, in display order. Each is
 * `{ slot, templateName, load }`; see docs/pages.md.
 */
export const publicPageSections = [
  openStatusSection,
  dealsSection,
  aboutSection,
  updatesSection,
  hoursSection,
  teamSection,
  groupsSection,
];
