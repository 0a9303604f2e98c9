import { createPagesApp } from "sentby-functions/pages/createPagesApp.js";
import { createMarkupFixture, INJECTED_TAG, pageSamples } from "../../support/pageSamples.js";
import { requestPage } from "../../support/requestPage.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

const ROUTES = Object.keys(pageSamples);
const ESCAPED_TAG = "&lt;x-injected&gt;";

let fixture;

beforeAll(async () => {
  fixture = await createMarkupFixture(backend);
});

function listRoutes({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return [route.path]
      .flat()
      .flatMap((path) =>
        Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${path}`),
      );
  });
}

/** The URL holds a token, or the response repeats what the visitor typed. */
function isPrivateRoute(route) {
  return route.includes(":token") || route.startsWith("POST /b/");
}

test("every route of the pages app has a sample", () => {
  expect(listRoutes(createPagesApp(backend.services).router).sort()).toEqual([...ROUTES].sort());
});

describe.each(ROUTES)("%s", (route) => {
  let response;
  let text;

  beforeAll(async () => {
    response = await requestPage(fixture, route, await pageSamples[route](fixture));
    text = await response.text();
  });

  test("succeeds with its sample", () => {
    expect(response.status).toBeLessThan(400);
  });

  test("sends a strict content security policy", () => {
    const policy = response.headers.get("Content-Security-Policy");

    expect(policy).toMatch(/default-src 'none';base-uri 'none';form-action /);
    expect(policy).not.toMatch(/unsafe|data:|\*/);
  });

  test("keeps markup as text", () => {
    const isPage = response.status === 200 && response.headers.get("Content-Type").includes("html");

    expect(text).not.toContain(INJECTED_TAG);
    expect(text.includes(ESCAPED_TAG)).toBe(isPage);
  });

  if (isPrivateRoute(route)) {
    test("forbids referrers, caching and indexing", () => {
      expect(Object.fromEntries(response.headers)).toMatchObject({
        "referrer-policy": "no-referrer",
        "cache-control": "no-store",
        "x-robots-tag": "noindex, nofollow",
      });
    });
  }
});

test.each([
  ["POST /r/:token", { stars: "" }],
  ["POST /f/:token", { contact: INJECTED_TAG }],
  ["POST /b/:businessId/deals/:contentId", { contact: INJECTED_TAG }],
  ["POST /b/:businessId/deals/:contentId/verify", { code: INJECTED_TAG }],
])("%s keeps markup as text when it shows a refused form again", async (route, invalidFields) => {
  const { params, fields } = await pageSamples[route](fixture);

  const response = await requestPage(fixture, route, {
    params,
    fields: { ...fields, ...invalidFields },
  });

  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain(INJECTED_TAG);
});
