import axe from "axe-core";
import { chromium } from "playwright-core";
import { findChromiumPath } from "../../../scripts/lib/prerequisites.js";

/** Gives the calling test file a Chromium. Pages close after each test. */
export function setUpBrowser() {
  let browser;

  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: findChromiumPath() });
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return {
    /**
     * Opens `url` at phone size and returns the Playwright page, whose `policyViolations` lists what
     * the content security policy blocked. `contextOptions` are Playwright's, such as
     * `javaScriptEnabled` and `colorScheme`.
     */
    async openPage(url, contextOptions) {
      const viewport = { width: 390, height: 844 };
      const page = await browser.newPage({ viewport, ...contextOptions });
      page.policyViolations = [];
      page.on("console", (message) => {
        if (/Content.Security.Policy/i.test(message.text())) {
          page.policyViolations.push(message.text());
        }
      });
      await page.goto(url);
      return page;
    },
  };
}

/** Returns axe-core's violations on `page`, which must have JavaScript enabled. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ preload: false })");
  return violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}
