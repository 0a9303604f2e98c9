const PHONE_ONLY = ["phone-light"];

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

export default [
  { name: "home", isPublished: true, show() {} },
  { name: "home-new-business", login: "newOwner", show() {} },
  { name: "home-pro", login: "fieldPro", variants: PHONE_ONLY, show() {} },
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
];
