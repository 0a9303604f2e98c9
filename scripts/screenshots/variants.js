const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  insets: { top: 47, bottom: 34 },
};

export const VARIANTS = {
  "phone-light": { ...PHONE, colorScheme: "light" },
  "phone-dark": { ...PHONE, colorScheme: "dark" },
  tablet: {
    viewport: { width: 1180, height: 820 },
    deviceScaleFactor: 1.5,
    insets: { top: 24, bottom: 20 },
    colorScheme: "light",
  },
  small: {
    viewport: { width: 320, height: 568 },
    deviceScaleFactor: 2,
    insets: { top: 20, bottom: 0 },
    colorScheme: "light",
  },
};

export const DEFAULT_VARIANT_NAMES = ["phone-light", "phone-dark", "tablet"];
