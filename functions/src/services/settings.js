import { z } from "zod";

const secretSchema = z.string().min(32);

const environmentSchema = z
  .object({
    PAGES_BASE_URL: z.url({ protocol: /^https$/ }),
    MAIL_FROM_ADDRESS: z.email(),
    PAGES_PROXY_COUNT: z.coerce.number().int().min(1).default(1),
    MAX_CODES_PER_ADDRESS: z.coerce.number().int().min(1).default(20),
    SMS_GATEWAY_URL: z
      .url({ protocol: /^https$/ })
      .or(z.literal(""))
      .optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    HASH_SECRET: secretSchema,
    BILLING_WEBHOOK_SECRET: secretSchema,
  })
  .refine(({ SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN }) => !SMS_GATEWAY_URL || SMS_GATEWAY_TOKEN, {
    path: ["SMS_GATEWAY_TOKEN"],
    message: "Required with SMS_GATEWAY_URL",
  });

/** Returns the server's settings, or throws an error that names each missing or invalid variable. */
export function parseSettings(environment) {
  const { success, data, error } = environmentSchema.safeParse(environment);
  if (!success) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} (${message})`);
    throw new Error(`Missing or invalid settings: ${problems.join(", ")}`);
  }
  return {
    pagesBaseUrl: data.PAGES_BASE_URL.replace(/\/$/, ""),
    mailFromAddress: data.MAIL_FROM_ADDRESS,
    pagesProxyCount: data.PAGES_PROXY_COUNT,
    maxCodesPerAddress: data.MAX_CODES_PER_ADDRESS,
    smsGateway: data.SMS_GATEWAY_URL
      ? { url: data.SMS_GATEWAY_URL, token: data.SMS_GATEWAY_TOKEN }
      : null,
    smtpUrl: data.SMTP_URL,
    hashSecret: data.HASH_SECRET,
    billingWebhookSecret: data.BILLING_WEBHOOK_SECRET,
  };
}
