import { fileURLToPath } from "node:url";
import { Eta } from "eta";

const eta = new Eta({ views: fileURLToPath(new URL(".", import.meta.url)), cache: true });

function formatLink(link) {
  return link && `${link.label}: ${link.url}`;
}

/**
 * Returns the `{ html, text }` parts of a message. `action` and `footerLink` are `{ label, url }`.
 * `senderName` heads the HTML part. Every value is plain text.
 */
export function renderEmail({
  senderName = "Sentby",
  paragraphs = [],
  footerLines = [],
  ...content
}) {
  const textBlocks = [
    content.heading,
    ...paragraphs,
    content.code,
    formatLink(content.action),
    ...footerLines,
    formatLink(content.footerLink),
  ];
  return {
    html: eta.render("email", { ...content, senderName, paragraphs, footerLines }),
    text: textBlocks.filter(Boolean).join("\n\n"),
  };
}
