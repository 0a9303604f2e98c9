import { normalizeContact } from "sentby-functions/contracts/contacts.js";

test.each([
  "503-555-0142",
  "(503) 555 0142",
  "1.503.555.0142",
  "+1 503 555 0142",
  "\u202A(503) 555\u20110142\u202C",
  "503\u200B555\u00A00142",
  "５０３５５５０１４２",
  "tel:+15035550142",
])("normalizes the phone number %j", (text) => {
  expect(normalizeContact(text, "US")).toBe("+15035550142");
});

test("reads a national number in the given country", () => {
  expect(normalizeContact("07400 123456", "GB")).toBe("+447400123456");
});

test.each([
  " Ana@Example.com ",
  "\uFEFFana@example.com\u200B",
  "mailto:ana@example.com",
  "Ana Ruiz <ana@example.com>",
  "ana@example.com.",
])("normalizes the email %j", (text) => {
  expect(normalizeContact(text, "US")).toBe("ana@example.com");
});

test.each(["", "555-01", "ana@", "ana@example.com\nBcc: bo@example.com", "Ana Ruiz"])(
  "rejects the contact %j",
  (text) => {
    expect(normalizeContact(text, "US")).toBeNull();
  },
);
