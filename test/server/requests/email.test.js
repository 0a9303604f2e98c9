import { jest } from "@jest/globals";
import { createMailer } from "sentby-functions/services/mailer.js";
import { SMTP_URL } from "../../../dev/backend/addresses.js";
import { getMessageSource, listInboxMessages } from "../../support/inbox.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();

beforeAll(() => {
  const smtpMailer = createMailer({ smtpUrl: SMTP_URL, fromAddress: "hello@sentby.test" });
  jest.spyOn(backend.mailer, "send").mockImplementation(smtpMailer.send);
});

/** Sends a request over SMTP and returns the `email` as MailDev parsed it, with the review `url`. */
async function sendRequestEmail({ owner, customer }) {
  const { url } = await owner.sendReviewRequest({ customerId: customer.id, channel: "email" });
  const [email] = await listInboxMessages(customer.email);
  return { email, url };
}

test("has the review link in its HTML and text parts", async () => {
  const { email, url } = await sendRequestEmail(await backend.createBusinessFixture());

  expect(email.html).toContain(`href="${url}"`);
  expect(email.text).toContain(url);
});

test.each([
  ["its address", "12 Oak St, Salem, OR", "Cedar Plumbing, 12 Oak St, Salem, OR"],
  ["its town without an address", null, "Cedar Plumbing, Portland, OR"],
])("identifies the business by %s", async (_, address, expectedLine) => {
  const { email } = await sendRequestEmail(await backend.createBusinessFixture({ address }));

  expect(email.html).toContain(expectedLine);
  expect(email.text).toContain(expectedLine);
});

test("has the RFC 8058 headers for the unsubscribe link in its body", async () => {
  const { email } = await sendRequestEmail(await backend.createBusinessFixture());

  const [, optOutUrl] = email.text.match(/Unsubscribe: (\S+)/);
  const source = await getMessageSource(email);
  expect(source).toContain(`List-Unsubscribe: <${optOutUrl}>`);
  expect(source).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
});

test("keeps markup in names and in the message as text", async () => {
  const fixture = await backend.createBusinessFixture({ name: "<b>Cedar</b> & Sons" });
  const { owner, customer } = fixture;
  await owner.updateCustomer({ ...customer, customerId: customer.id, name: "<i>Alex</i> Moreno" });
  await owner.updateRequestMessage({ message: "<u>Hi</u> {first name}" });

  const { email } = await sendRequestEmail(fixture);

  expect(email.html).toContain("&lt;u&gt;Hi&lt;/u&gt; &lt;i&gt;Alex&lt;/i&gt;");
  expect(email.html).not.toMatch(/<[biu]>/);
  expect(email.subject).toBe("How did <b>Cedar</b> & Sons do?");
});

test("keeps a line break and an address in the business's name out of the header structure", async () => {
  const name = 'Cedar" <x@example.com>\r\nX-Extra: yes';

  const { email } = await sendRequestEmail(await backend.createBusinessFixture({ name }));

  expect(email.from).toEqual([
    { address: "hello@sentby.test", name: 'Cedar" <x@example.com> X-Extra: yes' },
  ]);
  expect(email.headers).not.toHaveProperty("x-extra");
});
