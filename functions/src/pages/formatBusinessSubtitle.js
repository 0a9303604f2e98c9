import { CATEGORY_LABELS } from "../contracts/categories.js";

/** "Plumber · Portland, OR" */
export function formatBusinessSubtitle({ category, townName }) {
  return [CATEGORY_LABELS[category], townName].filter(Boolean).join(" · ");
}
