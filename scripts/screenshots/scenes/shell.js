import { openOwnBusiness, PHONE_ONLY, pressButton } from "../sceneHelpers.js";

export default [
  { name: "home", isPublished: true, show() {} },
  { name: "home-new-business", login: "newOwner", show() {} },
  { name: "home-pro", login: "fieldPro", variants: PHONE_ONLY, show() {} },
  {
    name: "home-caught-up",
    login: null,
    variants: PHONE_ONLY,
    async show(context) {
      const { owner, customer, addReview } = await openOwnBusiness(context);
      await addReview({ customer });
      await owner.sendReviewRequest({ channel: "qr" });
      for (const stepName of ["logo", "team"]) await owner.skipSetupStep({ stepName });
      await context.page.getByText("All caught up").waitFor();
    },
  },
  {
    name: "home-past-due",
    login: null,
    variants: PHONE_ONLY,
    show: (context) => openOwnBusiness(context, { subscriptionStatus: "past_due" }),
  },
  {
    name: "home-offline",
    async show({ waitForIdle, setOffline }) {
      await waitForIdle();
      await setOffline(true);
    },
  },
  {
    name: "not-saved-offline",
    variants: PHONE_ONLY,
    async show({ navigate, setOffline }) {
      await setOffline(true);
      await navigate("ReviewDetail", { reviewId: "neverLoaded" });
    },
  },
  { name: "more", show: ({ navigate }) => navigate("More") },
  {
    name: "help",
    async show({ page }) {
      await pressButton(page, "Help");
      await page.getByText("Your day at a glance").waitFor();
    },
  },
  {
    name: "help-report",
    async show({ page, waitForIdle }) {
      await waitForIdle();
      await pressButton(page, "Help");
      await pressButton(page, "Report a problem");
      await page.getByLabel("What went wrong?").fill("The total looks too high.");
    },
  },
  {
    name: "help-report-signed-out",
    login: null,
    variants: PHONE_ONLY,
    async show({ page }) {
      await pressButton(page, "Help");
      await pressButton(page, "Report a problem");
    },
  },
  {
    name: "crash",
    isErrorExpected: true,
    async show({ page, navigate }) {
      // The screen requires `params.customerId`, so it throws while rendering.
      await navigate("Customer");
      await page.getByRole("button", { name: "Restart" }).waitFor();
    },
  },
];
