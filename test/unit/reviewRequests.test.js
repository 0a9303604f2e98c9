import { renderRequestMessage } from "sentby-functions/contracts/requestMessage.js";
import {
  formatCooldownEnd,
  isWithinTextingHours,
} from "sentby-functions/contracts/reviewRequests.js";

const TIME_ZONE = "America/Los_Angeles";

function renderTemplate(requestMessage, { businessName = "Cedar Plumbing" } = {}) {
  const business = { name: businessName, requestMessage };
  return renderRequestMessage({ business, customer: { name: "Alex Moreno" } });
}

test.each(["{first name}", "{First Name}", "{firstName}", "{{first_name}}", "{ first-name }"])(
  "fills in the placeholder %s",
  (placeholder) => {
    expect(renderTemplate(`Hi ${placeholder}!`)).toBe("Hi Alex!");
  },
);

test.each(["{first name} & Co", "$& Plumbing"])(
  "inserts the business name %s literally",
  (businessName) => {
    expect(renderTemplate("From {business name}", { businessName })).toBe(`From ${businessName}`);
  },
);

test.each([
  ["07:59", false],
  ["08:00", true],
  ["20:59", true],
  ["21:00", false],
])("isWithinTextingHours at %s business time is %s", (time, expected) => {
  expect(isWithinTextingHours(Date.parse(`2027-07-01T${time}:00-07:00`), TIME_ZONE)).toBe(expected);
});

test("gives the time of a cooldown that ends today", () => {
  const now = Date.parse("2027-01-31T09:00:00-08:00");

  const text = formatCooldownEnd(Date.parse("2027-01-31T14:15:00-08:00"), TIME_ZONE, now);

  expect(text).toBe("today, 2:15\u00A0PM");
});
