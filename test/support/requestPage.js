import { createHmac, randomUUID } from "node:crypto";

/** Encodes `fields` as a form, or as JSON. A form repeats arrays and nests objects in brackets. */
export function encodeBody(fields, isJson) {
  if (isJson) return { contentType: "application/json", body: JSON.stringify(fields) };
  return { contentType: "application/x-www-form-urlencoded", body: encodeForm(fields) };
}

function listFormEntries(name, value) {
  if (Array.isArray(value)) return value.flatMap((item) => listFormEntries(name, item));
  if (value === null || typeof value !== "object") return [[name, String(value)]];
  return Object.entries(value).flatMap(([key, child]) => listFormEntries(`${name}[${key}]`, child));
}

function encodeForm(fields = {}) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return String(new URLSearchParams(entries.flatMap((entry) => listFormEntries(...entry))));
}

/**
 * Requests `route` with a result of its sample, which may also have a `baseUrl` and an
 * `encodedBody`. Every body has a valid webhook signature. Redirects are not followed.
 */
export function requestPage({ services, businessId }, route, sample) {
  const { pagesBaseUrl, billingWebhookSecret } = services.settings;
  const { baseUrl = pagesBaseUrl, params, query, fields, isJson, encodedBody } = sample;
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => ({ businessId, ...params })[name]);
  const url = `${baseUrl}${path}?${encodeForm(query)}`;
  if (method === "GET") return fetch(url, { redirect: "manual" });

  const { contentType, body } = encodedBody ?? encodeBody(fields, isJson);
  const headers = {
    ...(contentType && { "Content-Type": contentType }),
    "X-Sentby-Signature": createHmac("sha256", billingWebhookSecret)
      .update(body ?? "")
      .digest("hex"),
    // A distinct client address keeps repeated requests under the rate limits.
    "X-Forwarded-For": randomUUID(),
  };
  return fetch(url, { method, headers, body, redirect: "manual" });
}
