import { aboutSection, hoursSection } from "../businesses/publicPageSections.js";
import { dealsSection, updatesSection } from "../content/liveContent.js";
import { groupsSection } from "../groups/publicPageSection.js";
import { reviewsSection } from "../reviews/publicReviews.js";
import { teamSection } from "../team/publicPageSection.js";

/** In display order. Each is `{ templateName, load, cursorName? }`; see docs/pages.md. */
const SECTIONS = [
  dealsSection,
  aboutSection,
  reviewsSection,
  updatesSection,
  hoursSection,
  teamSection,
  groupsSection,
];

/** Returns the section whose cursor is in the URL's `query`, which a later page shows alone. */
export function findContinuedSection(query) {
  return SECTIONS.find(({ cursorName }) => cursorName && query[cursorName]);
}

/** Returns the sections of the page for `query` that have something to show, with their data. */
export async function loadSections(scope, query) {
  const continuedSection = findContinuedSection(query);
  const sections = await Promise.all(
    (continuedSection ? [continuedSection] : SECTIONS).map(async ({ load, ...section }) => {
      const data = await load(scope, continuedSection && query[section.cursorName]);
      return data && { ...section, ...data };
    }),
  );
  return sections.filter(Boolean);
}
