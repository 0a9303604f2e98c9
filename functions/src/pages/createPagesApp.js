import compression from "compression";
import express from "express";
import { createBillingRouter } from "../billing/router.js";
import { createImageRouter } from "../images/router.js";
import { createReferralLinkRouter } from "../leads/router.js";
import { createDealLinkRouter } from "../redemptions/dealLinkRouter.js";
import { createDealRouter } from "../redemptions/dealRouter.js";
import { createReviewLinkRouter } from "../reviews/reviewLinkRouter.js";
import { createOptOutRouter } from "../requests/optOutRouter.js";
import { handleError, handleNotFound } from "./errorPages.js";
import { parseBody } from "./parseBody.js";
import { createPublicPageRouter } from "./publicPageRouter.js";
import { setSecurityHeaders } from "./securityHeaders.js";
import { createGroupRouter } from "../groups/router.js";

const routerFactories = [
  createImageRouter,
  createOptOutRouter,
  createBillingRouter,
  createReviewLinkRouter,
  createReferralLinkRouter,
  createDealRouter,
  createDealLinkRouter,
  createPublicPageRouter,
  createGroupRouter,
];

export function createPagesApp(services) {
  const app = express();
  app.locals.services = services;
  app.use(compression(), setSecurityHeaders, parseBody);
  for (const createFeatureRouter of routerFactories) app.use(createFeatureRouter(services));
  app.use(handleNotFound, handleError);
  return app;
}
