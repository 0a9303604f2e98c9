import { fileURLToPath } from "node:url";
import { Eta } from "eta";
import express from "express";
import { sendRefusalAsJson } from "sentby-functions/billing/router.js";
import { setSubscriptionStatus } from "sentby-functions/billing/setSubscriptionStatus.js";
import { createBusinessInputSchema } from "sentby-functions/contracts/fields.js";
import { loadBusinessScope } from "sentby-functions/core/businessScope.js";
import { parseInput } from "sentby-functions/core/input.js";

const eta = new Eta({ views: fileURLToPath(new URL(".", import.meta.url)) });

const CHOICES = [
  { status: "active", label: "Pay for the plan", description: "Everything is unlocked" },
  { status: "trialing", label: "Start a trial", description: "Everything is unlocked" },
  { status: "past_due", label: "Fail a payment", description: "Publishing and sending lock" },
  { status: "canceled", label: "Cancel the plan", description: "Publishing and sending lock" },
  { status: "none", label: "Reset to no plan", description: "As a new business starts" },
];

/** Stands in for the hosted checkout page and for the store that reports status changes. */
export function createFakeBillingApp(services) {
  async function renderPage(query, { isSaved }) {
    const { businessId } = parseInput(createBusinessInputSchema(), query);
    const { business } = await loadBusinessScope({ services }, businessId);
    return eta.render("fakeBillingPage", { business, choices: CHOICES, isSaved });
  }

  const app = express();
  app.use(express.json(), express.urlencoded());
  app.get("/", async (request, response) => {
    response.send(await renderPage(request.query, { isSaved: false }));
  });
  app.post("/", async (request, response) => {
    await setSubscriptionStatus(services, { ...request.body, ...request.query });
    response.send(await renderPage(request.query, { isSaved: true }));
  });
  app.post("/status", async (request, response) => {
    await setSubscriptionStatus(services, request.body ?? {});
    response.json({ status: request.body.status });
  });
  app.use(sendRefusalAsJson);
  return app;
}
