import { DarkTheme, DefaultTheme } from "@react-navigation/native";
// Paper's Babel plugin cannot split out MD3LightTheme or MD3DarkTheme: importing either one would
// bundle every Paper component.
import { DefaultTheme as paperTheme } from "react-native-paper";

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };
export const sizes = { touchTarget: 48, contentWidth: 960, formWidth: 600, dialogWidth: 480 };
export const breakpoints = { tablet: 600, split: 840 };
export const durations = { short: 160, medium: 240, long: 450 };

// Android selects a custom font by family name alone, so each weight is its own family.
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

function createFont(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

const typography = {
  display: createFont("bold", 32, 38, -0.6),
  headline: createFont("bold", 28, 34, -0.5),
  title: createFont("bold", 22, 28, -0.3),
  section: createFont("bold", 17, 24, -0.1),
  lead: createFont("regular", 17, 25),
  strong: createFont("semibold", 15, 21),
  body: createFont("regular", 15, 21),
  label: createFont("semibold", 13, 18),
  caption: createFont("regular", 13, 18),
  small: createFont("semibold", 12, 16),
};

const sharedPalette = {
  onGradient: "#FFFFFF",
  gradientControl: "rgba(255, 255, 255, 0.16)",
  gradientPill: "rgba(16, 21, 42, 0.2)",
  gradientStar: "#FFD27A",
  // Scanners need dark modules on a light background in both themes.
  qrBackground: "#FFFFFF",
  qrForeground: "#1B2352",
  switchThumb: "#FFFFFF",
  transparent: "transparent",
};

const lightPalette = {
  ...sharedPalette,
  primary: "#4150D8",
  onPrimary: "#FFFFFF",
  primaryContainer: "#EDF0FF",
  primaryMuted: "#8D96E8",
  gradientStart: "#4A45D0",
  gradientEnd: "#1F74CF",
  text: "#1B2352",
  textSecondary: "#565F86",
  background: "#F4F6FC",
  surface: "#FFFFFF",
  border: "#E1E6F5",
  inputBorder: "#858DB0",
  success: "#0F7A45",
  successContainer: "#E4F6EC",
  warning: "#935400",
  warningContainer: "#FFF2DB",
  error: "#C22B33",
  errorContainer: "#FDEAEB",
  star: "#D07A00",
  pressed: "rgba(27, 35, 82, 0.1)",
  backdrop: "rgba(16, 21, 42, 0.5)",
  shadow: "rgba(27, 35, 82, 0.16)",
};

const darkPalette = {
  ...sharedPalette,
  primary: "#9AA7FF",
  onPrimary: "#10152A",
  primaryContainer: "#272E58",
  primaryMuted: "#6773BD",
  gradientStart: "#2A318F",
  gradientEnd: "#17548F",
  text: "#E8EBFF",
  textSecondary: "#A6ADCB",
  background: "#10152A",
  surface: "#191F36",
  border: "#2B3356",
  inputBorder: "#6B7399",
  success: "#52D996",
  successContainer: "#12301F",
  warning: "#F7B74D",
  warningContainer: "#382A0E",
  error: "#FF8A8E",
  errorContainer: "#3A171A",
  star: "#F7B74D",
  pressed: "rgba(232, 235, 255, 0.12)",
  backdrop: "rgba(3, 5, 14, 0.7)",
  shadow: "rgba(0, 0, 0, 0.45)",
};

function createPaperFonts(baseFonts) {
  const entries = Object.entries(baseFonts).map(([variant, font]) => {
    const fontFamily = font.fontWeight === "500" ? fontFamilies.semibold : fontFamilies.regular;
    return [variant, { ...font, fontFamily, fontWeight: "normal", letterSpacing: 0 }];
  });
  return { ...Object.fromEntries(entries), ...typography };
}

function createTheme(palette, { isDark }) {
  const { surface } = palette;
  return {
    ...paperTheme,
    dark: isDark,
    fonts: createPaperFonts(paperTheme.fonts),
    colors: {
      ...paperTheme.colors,
      ...palette,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.primaryContainer,
      onSurfaceVariant: palette.textSecondary,
      outline: palette.inputBorder,
      outlineVariant: palette.border,
      onError: palette.onPrimary,
      onErrorContainer: palette.error,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
      inversePrimary: palette.primaryContainer,
      surfaceDisabled: palette.border,
      onSurfaceDisabled: palette.inputBorder,
      elevation: {
        ...paperTheme.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    tones: {
      primary: { color: palette.primary, container: palette.primaryContainer },
      success: { color: palette.success, container: palette.successContainer },
      warning: { color: palette.warning, container: palette.warningContainer },
      error: { color: palette.error, container: palette.errorContainer },
      neutral: { color: palette.textSecondary, container: palette.border },
      onGradient: { color: palette.onGradient, container: palette.gradientPill },
    },
    shadows: { raised: `0 4px 14px ${palette.shadow}`, panel: `0 -2px 16px ${palette.shadow}` },
    spacing,
    radius,
    sizes,
  };
}

function createNavigationTheme(baseTheme, palette) {
  return {
    ...baseTheme,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
      medium: { fontFamily: fontFamilies.medium, fontWeight: "normal" },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: "normal" },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
    },
  };
}

export const lightTheme = {
  ...createTheme(lightPalette, { isDark: false }),
  navigation: createNavigationTheme(DefaultTheme, lightPalette),
};
export const darkTheme = {
  ...createTheme(darkPalette, { isDark: true }),
  navigation: createNavigationTheme(DarkTheme, darkPalette),
};

/** Resolves "default", "secondary", "star" or a key of `theme.tones` to a foreground color. */
export function getToneColor(theme, tone) {
  const { text, textSecondary, star } = theme.colors;
  return { default: text, secondary: textSecondary, star }[tone] ?? theme.tones[tone].color;
}
