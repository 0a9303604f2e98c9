import { z } from "zod";

const requiredText = z.string({ error: "is not set" }).trim().min(1, "is not set");
const httpsUrl = requiredText.pipe(z.url({ protocol: /^https$/, error: "must be an https URL" }));
// A variable copied from .env.example and left blank is an empty string.
const optionalHttpsUrl = z.preprocess((value) => value || undefined, httpsUrl.optional());

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredText,
  EXPO_PUBLIC_PAGES_BASE_URL: httpsUrl.transform((url) => url.replace(/\/+$/, "")),
  EXPO_PUBLIC_BILLING_START_URL: httpsUrl,
  EXPO_PUBLIC_BILLING_MANAGE_URL: httpsUrl,
  EXPO_PUBLIC_PLAN_PRICE_LABEL: requiredText,
  EXPO_PUBLIC_SUPPORT_EMAIL: requiredText.pipe(z.email("must be an email address")),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: optionalHttpsUrl,
  EXPO_PUBLIC_TERMS_URL: optionalHttpsUrl,
});

/** Validates the production settings. The error names every missing or invalid variable. */
export function parseSettings(environment) {
  const { data, error } = settingsSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
    throw new Error(`Invalid app settings (see .env.example): ${problems.join("; ")}`);
  }
  return data;
}
