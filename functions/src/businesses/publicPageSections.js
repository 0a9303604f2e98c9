import { listDayRows } from "../contracts/openingHours.js";
import { truncateText } from "../contracts/text.js";
import { formatWebUrl } from "../contracts/webLinks.js";

const MAX_WEBSITE_TEXT_LENGTH = 60;

function loadAbout({ business }) {
  const { description, website, address } = business;
  if (!description && !website && !address) return null;
  const websiteText = website && truncateText(formatWebUrl(website), MAX_WEBSITE_TEXT_LENGTH);
  return { description, website, websiteText, address };
}

export const aboutSection = {
  templateName: "partials/aboutSection",
  load: loadAbout,
};

export const hoursSection = {
  templateName: "partials/hoursSection",
  load: ({ business, now }) => business.openingHours && { days: listDayRows(business, now) },
};
