import Constants from "expo-constants";

import { createAuthPersistence } from "./createAuthPersistence";
import { createDeviceServices } from "./createDeviceServices";
import { createFirebaseClient } from "./createFirebaseClient";
import { createHostedBillingService } from "./createHostedBillingService";
import { createInboxPushService } from "./createInboxPushService";
import { parseSettings } from "./parseSettings";

export function createProductionServices() {
  // Expo inlines a variable only where the source spells out `process.env.NAME`.
  const settings = parseSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_PAGES_BASE_URL: process.env.EXPO_PUBLIC_PAGES_BASE_URL,
    EXPO_PUBLIC_BILLING_START_URL: process.env.EXPO_PUBLIC_BILLING_START_URL,
    EXPO_PUBLIC_BILLING_MANAGE_URL: process.env.EXPO_PUBLIC_BILLING_MANAGE_URL,
    EXPO_PUBLIC_PLAN_PRICE_LABEL: process.env.EXPO_PUBLIC_PLAN_PRICE_LABEL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  });
  const deviceServices = createDeviceServices();
  const firebase = createFirebaseClient({
    options: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    persistence: createAuthPersistence(deviceServices.secureStore),
  });

  return {
    ...deviceServices,
    firebase,
    config: {
      appVersion: Constants.expoConfig.version,
      supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
      pagesBaseUrl: settings.EXPO_PUBLIC_PAGES_BASE_URL,
      planPriceLabel: settings.EXPO_PUBLIC_PLAN_PRICE_LABEL,
      privacyPolicyUrl: settings.EXPO_PUBLIC_PRIVACY_POLICY_URL,
      termsUrl: settings.EXPO_PUBLIC_TERMS_URL,
    },
    createBillingService: (businessId) =>
      createHostedBillingService({
        businessId,
        firestore: firebase.firestore,
        openPage: deviceServices.links.openPage,
        startUrl: settings.EXPO_PUBLIC_BILLING_START_URL,
        manageUrl: settings.EXPO_PUBLIC_BILLING_MANAGE_URL,
      }),
    createPushService: (userId) =>
      createInboxPushService({ userId, firestore: firebase.firestore }),
  };
}
