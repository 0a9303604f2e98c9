import express from "express";
import { idSchema } from "../contracts/fields.js";

const ID_PARAMETER_NAMES = ["businessId", "imageId", "contentId", "groupId"];

/** Returns an Express router whose routes do not match when an id parameter is malformed. */
export function createRouter() {
  const router = express.Router();
  for (const name of ID_PARAMETER_NAMES) {
    router.param(name, (request, response, next, value) =>
      next(idSchema.safeParse(value).success ? undefined : "route"),
    );
  }
  return router;
}
