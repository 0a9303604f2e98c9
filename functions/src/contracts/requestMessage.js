import { getFirstName } from "./names.js";

export const MAX_REQUEST_MESSAGE_LENGTH = 300;
export const FIRST_NAME_PLACEHOLDER = "{first name}";
export const BUSINESS_NAME_PLACEHOLDER = "{business name}";
export const DEFAULT_REQUEST_MESSAGE = `Hi ${FIRST_NAME_PLACEHOLDER}, thanks for choosing ${BUSINESS_NAME_PLACEHOLDER}. How did we do?`;

const PLACEHOLDER_PATTERN = /\{+[^{}]*\}+/g;

const valueGettersByKey = new Map([
  ["firstname", ({ customer }) => getFirstName(customer.name)],
  ["businessname", ({ business }) => business.name],
]);

/** Also accepts the spellings of other products, such as "{{First_Name}}" and "{firstName}". */
function findValueGetter(placeholder) {
  return valueGettersByKey.get(placeholder.toLowerCase().replace(/[{}\s_-]/g, ""));
}

export function hasOnlyKnownPlaceholders(template) {
  return (template.match(PLACEHOLDER_PATTERN) ?? []).every(findValueGetter);
}

/** Returns the business's request message for `customer`, without the link. */
export function renderRequestMessage({ business, customer }) {
  return (business.requestMessage ?? DEFAULT_REQUEST_MESSAGE).replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => findValueGetter(placeholder)?.({ business, customer }) ?? placeholder,
  );
}

/** Returns the body of the text message that carries the review link `url`. */
export function renderRequestText({ business, customer, url }) {
  return `${renderRequestMessage({ business, customer })} ${url}`;
}

/** Returns the plain-text content of the request email. Its heading is also its subject. */
export function buildRequestEmailContent({ business, customer, url, optOutUrl }) {
  return {
    heading: `How did ${business.name} do?`,
    senderName: business.name,
    logoUrl: business.logoUrl,
    paragraphs: [renderRequestMessage({ business, customer })],
    action: { label: "Leave a review", url },
    footerLines: [
      [business.name, business.address ?? business.townName].filter(Boolean).join(", "),
    ],
    footerLink: { label: "Unsubscribe", url: optOutUrl },
  };
}

/** Returns the `{ subject, body }` of the request email for the phone's own mail composer. */
export function renderRequestEmailDraft(message) {
  const { heading, paragraphs, action, footerLines, footerLink } =
    buildRequestEmailContent(message);
  const blocks = [
    ...paragraphs,
    action.url,
    ...footerLines,
    `${footerLink.label}: ${footerLink.url}`,
  ];
  return { subject: heading, body: blocks.join("\n\n") };
}
