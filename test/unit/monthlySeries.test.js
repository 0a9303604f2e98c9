import { buildMonthlySeries } from "../../src/screens/signed-in/Insights/monthlySeries.js";

const OPTIONS = { now: Date.UTC(2027, 0, 15), timeZone: "America/Los_Angeles", monthCount: 3 };

test("counts a month without a document as zero", () => {
  const { months } = buildMonthlySeries([{ id: "2026-11", referralCount: 4 }], OPTIONS);

  expect(months).toMatchObject([
    { name: "November 2026", referralCount: 4 },
    { name: "December 2026", referralCount: 0, reviewCount: 0, average: null },
    { name: "January 2027", referralCount: 0 },
  ]);
});

test("ends with the current month of the business's time zone", () => {
  const { months } = buildMonthlySeries([], { ...OPTIONS, now: Date.UTC(2027, 1, 1, 3) });

  expect(months.at(-1).key).toBe("2027-01");
});

test("averages the period over reviews, not over months", () => {
  const documents = [
    { id: "2026-12", starCounts: { 5: 3 } },
    { id: "2027-01", starCounts: { 1: 1 } },
  ];

  expect(buildMonthlySeries(documents, OPTIONS).average).toBe(4);
});

test("sums each channel over the period only", () => {
  const documents = [
    { id: "2026-10", requestCounts: { sms: { sent: 50 } } },
    { id: "2026-12", requestCounts: { sms: { sent: 2, opened: 1 }, qr: { sent: 1 } } },
    { id: "2027-01", requestCounts: { sms: { sent: 3, opened: 2, answered: 1 } } },
  ];

  expect(buildMonthlySeries(documents, OPTIONS).channels).toEqual([
    { channel: "sms", sent: 5, opened: 3, answered: 1 },
    { channel: "email", sent: 0, opened: 0, answered: 0 },
    { channel: "qr", sent: 1, opened: 0, answered: 0 },
  ]);
});
