import { PHONE_ONLY, pressButton } from "../sceneHelpers.js";

/** Opens the detail of the first demo review that matches `predicate`. */
async function openReview({ backend, businessId, navigate }, predicate) {
  const reviews = await backend.listDocuments(`businesses/${businessId}/reviews`);
  await navigate("ReviewDetail", { reviewId: reviews.find(predicate).id });
}

const isByDana = ({ customerName }) => customerName === "Dana Reyes";
const isByMaria = ({ customerName }) => customerName === "Maria Okafor";

function createTabScene(name, tab, options) {
  return { name, show: ({ navigate }) => navigate("Reviews", { tab }), ...options };
}

function createDetailScene(name, predicate, options) {
  return {
    name,
    variants: PHONE_ONLY,
    show: (context) => openReview(context, predicate),
    ...options,
  };
}

function createSheetScene(name, predicate, buttonName) {
  return {
    name,
    async show(context) {
      await openReview(context, predicate);
      await pressButton(context.page, buttonName);
    },
  };
}

export default [
  createTabScene("reviews", "awaiting", {
    isPublished: true,
    variants: ["phone-light", "phone-dark", "small"],
  }),
  {
    name: "reviews-tablet",
    isPublished: true,
    variants: ["tablet"],
    async show({ page, navigate }) {
      await navigate("Reviews");
      await page.getByText(/referrals so far/).waitFor();
    },
  },
  createTabScene("reviews-published", "published"),
  createTabScene("reviews-reported", "reported", { variants: PHONE_ONLY }),
  createTabScene("reviews-empty", "awaiting", { login: "newOwner" }),
  createTabScene("reviews-no-permission", "awaiting", { login: "fieldPro", variants: PHONE_ONLY }),
  {
    name: "reviews-hidden",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("Reviews", { tab: "published" });
      await page.getByRole("tab", { name: "Hidden" }).click();
    },
  },
  {
    name: "reviews-offline",
    async show({ navigate, waitForIdle, setOffline }) {
      await navigate("Reviews", { tab: "awaiting" });
      await waitForIdle();
      await setOffline(true);
    },
  },
  {
    name: "reviews-share",
    variants: PHONE_ONLY,
    async show({ page, navigate }) {
      await navigate("Reviews");
      await pressButton(page, "Share your reviews");
    },
  },
  createDetailScene("review-detail", isByDana, { variants: undefined }),
  createDetailScene("review-detail-replied", isByMaria),
  createDetailScene("review-detail-reported", ({ reported }) => reported),
  createDetailScene("review-detail-stars-only", ({ text }) => text === null),
  createSheetScene("review-hide", isByDana, "Hide text"),
  createSheetScene("review-report", isByDana, "Report"),
  createSheetScene("review-reply", isByMaria, "Edit reply"),
  createSheetScene("review-image", isByMaria, "Share"),
];
