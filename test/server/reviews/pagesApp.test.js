import { once } from "node:events";
import { jest } from "@jest/globals";
import express from "express";
import { createPagesApp } from "sentby-functions/pages/createPagesApp.js";
import { createReviewLink, fetchHtml, postForm } from "../../support/reviewLinks.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { services } = backend;
const OVERSIZED_FORM = { stars: "5", text: "x".repeat(100_000) };

afterEach(() => jest.restoreAllMocks());

test("sends a content security policy without unsafe sources", async () => {
  const { headers } = await fetch(backend.getPageUrl("/unknown"));

  const policy = headers.get("Content-Security-Policy");
  expect(policy).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
  expect(policy).not.toMatch(/unsafe|\*/);
});

test("responds to an unknown path with the 404 page", async () => {
  expect(await fetchHtml(backend.getPageUrl("/unknown"))).toContain("We can’t find that page");
});

test("responds to a malformed percent-encoding with 400", async () => {
  const response = await fetch(backend.getPageUrl("/r/%E0%A4%A"));

  expect(response.status).toBe(400);
});

test("rejects an oversized body before it reads a document", async () => {
  const getAllSpy = jest.spyOn(services.firestore, "getAll");

  const { status, html } = await postForm(
    backend.getPageUrl(`/r/${"A".repeat(22)}`),
    OVERSIZED_FORM,
  );

  expect(status).toBe(413);
  expect(html).toContain("That’s too long to send");
  expect(getAllSpy).not.toHaveBeenCalled();
});

test("responds to an unexpected error with the 500 page and without the error's text", async () => {
  jest.spyOn(services.firestore, "getAll").mockRejectedValue(new Error("Internal detail"));

  const response = await fetch(backend.getPageUrl("/b/any"));

  expect(response.status).toBe(500);
  expect(await response.text()).not.toContain("Internal detail");
});

describe("under a host that, like Cloud Functions, parses the body and strips a path prefix", () => {
  const settings = { ...services.settings };
  let server;

  beforeAll(async () => {
    const verify = (request, response, rawBody) => Object.assign(request, { rawBody });
    server = express()
      .use(express.urlencoded({ limit: "10mb", verify }))
      .use("/prefix", createPagesApp({ ...services, settings }))
      .listen(0, "127.0.0.1");
    await once(server, "listening");
    settings.pagesBaseUrl = `http://127.0.0.1:${server.address().port}/prefix`;
  });

  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });

  async function createPrefixedUrl() {
    const { owner, customer } = await backend.createBusinessFixture();
    const { token } = await createReviewLink(owner, { customer });
    return `${settings.pagesBaseUrl}/r/${token}`;
  }

  test("rejects an oversized body", async () => {
    const { status } = await postForm(await createPrefixedUrl(), OVERSIZED_FORM);

    expect(status).toBe(413);
  });

  test("keeps the prefix in the form's action", async () => {
    const url = await createPrefixedUrl();

    expect(await fetchHtml(url)).toContain(`action="${url}"`);
  });
});
