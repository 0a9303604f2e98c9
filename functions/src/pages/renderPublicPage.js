import { maxBy } from "es-toolkit";
import { shortenPagedList } from "./pagedLists.js";
import { renderDocument, renderTemplate } from "./renderPage.js";

// The budget is 30 KB without compression.
const MAX_PAGE_BYTES = 28_000;

function findLargestList(services, page, minItemCount) {
  const lists = page.sections.filter(({ items }) => items?.length >= minItemCount);
  return maxBy(lists, (section) =>
    Buffer.byteLength(renderTemplate(services, section.templateName, { ...page, section })),
  );
}

/** A list loses its only item last, and never on a later page, which would then link to itself. */
function findListToShorten(services, page) {
  const list = findLargestList(services, page, 2);
  return list ?? (page.isFirstPage ? findLargestList(services, page, 1) : undefined);
}

/**
 * Returns the HTML of the public page. While it is over `MAX_PAGE_BYTES`, the last item of its
 * largest list moves to that list's next page, so no text is ever cut.
 */
export function renderPublicPage(services, page) {
  const html = renderDocument(services, "business", page);
  const list = Buffer.byteLength(html) > MAX_PAGE_BYTES && findListToShorten(services, page);
  if (!list) return html;
  const sections = page.sections.map((section) =>
    section === list ? shortenPagedList(section) : section,
  );
  return renderPublicPage(services, { ...page, sections });
}
