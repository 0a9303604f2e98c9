import { normalizeGoogleReviewUrl, normalizeWebUrl } from "sentby-functions/contracts/webLinks.js";

describe("normalizeWebUrl", () => {
  test.each([
    ["Example.com", "https://example.com/"],
    ["www.example.co.uk/about.", "https://www.example.co.uk/about"],
    ["example.com/?from=https://other.example", "https://example.com/?from=https://other.example"],
    ["HTTP://example.com/Menu", "http://example.com/Menu"],
  ])("normalizes %s", (text, expectedUrl) => {
    expect(normalizeWebUrl(text)).toBe(expectedUrl);
  });

  test.each([
    "javascript:alert(1)",
    "ftp://example.com",
    "pat@example.com",
    "my site.com",
    "example",
  ])("refuses %s", (text) => {
    expect(normalizeWebUrl(text)).toBeNull();
  });
});

describe("normalizeGoogleReviewUrl", () => {
  test.each([
    "https://g.page/r/CAbc123/review",
    "https://search.google.com/local/writereview?placeid=ChIJabc",
    "https://maps.app.goo.gl/Abc123",
    "https://www.google.co.uk/maps/place/Cedar+Plumbing/@51.5,-0.1,17z",
    "https://maps.google.com/?cid=123456",
    "https://www.google.com/search?q=cedar+plumbing#lrd=0x1:0x2,3",
  ])("accepts %s", (url) => {
    expect(normalizeGoogleReviewUrl(url)).toBe(url);
  });

  test.each([
    "G.page/r/CAbc123/review",
    "Post a review to our profile. https://g.page/r/CAbc123/review",
    "<https://g.page/r/CAbc123/review>",
  ])("finds the link in %s", (text) => {
    expect(normalizeGoogleReviewUrl(text)).toBe("https://g.page/r/CAbc123/review");
  });

  test.each([
    "http://g.page/r/CAbc123/review",
    "https://g.page.example.com/r/CAbc123",
    "https://g.page@example.com/r/CAbc123",
    "https://example.com/https://g.page/r/CAbc123",
    "https://www.google.com/url?q=https://example.com",
    "https://www.google.com/maps/place/../../url?q=https://example.com",
    "https://sites.google.com/view/example",
    "https://g.page/",
  ])("refuses %s", (text) => {
    expect(normalizeGoogleReviewUrl(text)).toBeNull();
  });
});
