import {
  buildSearchPrefixes,
  listSearchKeys,
  listSuggestionKeys,
  matchesSearch,
} from "sentby-functions/contracts/customerSearch.js";

const CUSTOMER = {
  name: "María-José O’Connell Sørensen",
  phone: "+15035550118",
  email: "m.j.sorensen-and-family@example.com",
};

/** Applies the query's condition and then the app's filter. */
function isFound(customer, text) {
  const prefixes = buildSearchPrefixes(customer);
  return (
    listSearchKeys(text).some((key) => prefixes.includes(key)) && matchesSearch(customer, text)
  );
}

test.each([
  "m",
  "MARIA",
  "jos",
  "oconn",
  "O'Connell",
  "sorensen",
  "sør",
  "sor mar",
  "s m",
  "oconnell  jose  maria ",
  "maria 0118",
  "503",
  "(503) 555-01",
  "+1 503.555.0118",
  "\u202A555\u20110118\u202C",
  "0118",
  "m.j.sor",
  "M.J.Sorensen-and-family@ex",
  "Maria <m.j.sorensen-and-family@example.com>",
])("finds the customer by %j", (text) => {
  expect(isFound(CUSTOMER, text)).toBe(true);
});

test.each([
  "aria",
  "maria smith",
  "marianne sorensen",
  "maria 0119",
  "504",
  "m.j.sorensen-and-family@other.com",
])("does not find the customer by %j", (text) => {
  expect(isFound(CUSTOMER, text)).toBe(false);
});

test("finds a number typed with its national trunk prefix", () => {
  expect(isFound({ name: "Ann", phone: "+447400123456" }, "07400 123")).toBe(true);
});

test("finds a name in a script without case or spaces", () => {
  expect(isFound({ name: "王小明" }, "王小")).toBe(true);
});

test.each(["", "  ", "(", "\u200B"])("has no search key for %j", (text) => {
  expect(listSearchKeys(text)).toEqual([]);
});

test("suggests by the longer words of a typed answer", () => {
  expect(listSuggestionKeys("My neighbor, Ben!")).toEqual(["neighbor", "ben"]);
});
