import { findDealBlocker } from "sentby-functions/content/contentRules.js";
import { formatContentCaption } from "sentby-functions/contracts/contentLabels.js";

const timeZone = "America/Los_Angeles";
const parsePacificTime = (text) => Date.parse(`2030-${text}-08:00`);
const now = parsePacificTime("01-10T09:00:00");

const DEAL = {
  type: "deal",
  status: "live",
  publishAt: now,
  startsAt: null,
  endsAt: null,
  redemptionLimit: null,
  redeemedCount: 0,
};
const START_OF_FEB_6 = parsePacificTime("02-06T00:00:00");
const MORNING_OF_FEB_6 = parsePacificTime("02-06T10:00:00");
const NOON_OF_FEB_6 = parsePacificTime("02-06T12:00:00");
const END_OF_FEB_6 = parsePacificTime("02-06T23:59:59.999");
const END_OF_FEB_8 = parsePacificTime("02-08T23:59:59.999");

test.each([
  ["Deal", {}],
  ["Until Feb 6 · 8 left", { endsAt: END_OF_FEB_6, redemptionLimit: 20, redeemedCount: 12 }],
  ["None left", { redemptionLimit: 1, redeemedCount: 1 }],
  ["Until Feb 6, 12:00\u00A0PM", { startsAt: now - 1, endsAt: NOON_OF_FEB_6 }],
  ["From Feb 6", { startsAt: START_OF_FEB_6 }],
  ["Feb 6 to Feb 8", { startsAt: START_OF_FEB_6, endsAt: END_OF_FEB_8 }],
  ["Event · Feb 6", { type: "event", startsAt: START_OF_FEB_6, endsAt: END_OF_FEB_6 }],
  [
    "Event · Feb 6, 10:00\u00A0AM to 12:00\u00A0PM",
    { type: "event", startsAt: MORNING_OF_FEB_6, endsAt: NOON_OF_FEB_6 },
  ],
  ["Tip · Jan 10", { type: "tip" }],
])("formats the caption %j", (expectedCaption, changes) => {
  expect(formatContentCaption({ ...DEAL, ...changes }, timeZone, now)).toBe(expectedCaption);
});

test.each([
  ["a deal at its start", { startsAt: now }, undefined],
  ["a deal before its start", { startsAt: now + 1 }, "deal_not_started"],
  ["a live deal at its end", { endsAt: now }, "deal_ended"],
  ["a deal at its limit", { redemptionLimit: 2, redeemedCount: 2 }, "redemption_limit_reached"],
  ["a scheduled deal", { status: "scheduled" }, "deal_unavailable"],
  ["a post", { type: "post" }, "deal_unavailable"],
])("finds the blocker of %s", (_, changes, expectedReason) => {
  expect(findDealBlocker({ ...DEAL, ...changes }, { now, timeZone })?.reason).toBe(expectedReason);
});
