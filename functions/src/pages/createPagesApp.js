import compression from "compression";
import express from "express";
import { logger } from "firebase-functions";
import { createBillingRouter } from "../billing/router.js";
import { isRefusal } from "../core/refusals.js";
import { createImageRouter } from "../images/router.js";

const MAX_BODY_BYTES = 64 * 1024;

const routerFactories = [createImageRouter, createBillingRouter];

function handleError(error, request, response, _next) {
  if (!isRefusal(error)) logger.error(`Page request failed: method=${request.method}`, error);
  response.sendStatus(isRefusal(error) ? error.httpErrorCode.status : (error.status ?? 500));
}

export function createPagesApp(services) {
  const app = express();
  app.use(compression());
  // Cloud Functions has already parsed the body and set `rawBody`; other hosts have not.
  app.use(express.urlencoded({ limit: MAX_BODY_BYTES }));
  app.use(
    express.json({
      limit: MAX_BODY_BYTES,
      verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
    }),
  );
  for (const createFeatureRouter of routerFactories) app.use(createFeatureRouter(services));
  app.use(handleError);
  return app;
}
