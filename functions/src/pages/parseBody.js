import express from "express";

const MAX_BODY_BYTES = 64 * 1024;

/** Cloud Functions parses the body and sets `rawBody` first, so the parsers' limit never applies. */
function rejectOversizedBody(request, response, next) {
  const byteCount = request.rawBody?.length ?? Number(request.get("Content-Length") ?? 0);
  if (byteCount <= MAX_BODY_BYTES) return next();
  const message = `Request body has byteCount=${byteCount}, above the limit of ${MAX_BODY_BYTES}`;
  next(Object.assign(new Error(message), { status: 413 }));
}

function setDefaultBody(request, response, next) {
  request.body ??= {};
  next();
}

export const parseBody = [
  rejectOversizedBody,
  express.urlencoded({ limit: MAX_BODY_BYTES }),
  express.json({
    limit: MAX_BODY_BYTES,
    verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
  }),
  setDefaultBody,
];
