/** Sends a review request as `client` and returns `{ requestId, url, token }`. */
export async function createReviewLink(client, { customer, channel = "qr" } = {}) {
  const { requestId, url } = await client.sendReviewRequest({ customerId: customer?.id, channel });
  return { requestId, url, token: url.split("/").pop() };
}

/** Posts `fields` as a browser submits a form, and returns `{ status, html }`. */
export async function postForm(url, fields) {
  const response = await fetch(url, { method: "POST", body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

export async function fetchHtml(url) {
  const response = await fetch(url);
  return response.text();
}
