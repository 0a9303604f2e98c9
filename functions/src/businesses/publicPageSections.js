import { getOpenStatus, listDayRows } from "../contracts/openingHours.js";
import { formatWebUrl } from "../contracts/webLinks.js";

function loadAbout({ business }) {
  const { description, website, address } = business;
  if (!description && !website && !address) return null;
  return { description, website, websiteText: website && formatWebUrl(website), address };
}

export const openStatusSection = {
  slot: "headline",
  templateName: "partials/openStatus",
  load: ({ business, now }) => getOpenStatus(business, now),
};

export const aboutSection = {
  slot: "beforeReviews",
  templateName: "partials/aboutSection",
  load: loadAbout,
};

export const hoursSection = {
  slot: "afterReviews",
  templateName: "partials/hoursSection",
  load: ({ business, now }) => business.openingHours && { days: listDayRows(business, now) },
};
