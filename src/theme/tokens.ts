import type { TextStyle } from "react-native";

export const palette = {
  page: "#ECFEFF",
  card: "#FFFFFF",
  fill: "#E8F1F6",
  pressed: "#DDF2F7",

  text: "#164E63",
  secondaryText: "#35606F",
  mutedText: "#46707F",

  action: "#0E7490",
  actionPressed: "#155E75",
  actionTint: "#D7F5FA",
  onAction: "#FFFFFF",
  /** For shapes only: its contrast on white is under 4.5. */
  accent: "#0891B2",

  cardOutline: "#A5F3FC",
  fieldOutline: "#6B8F9C",

  success: "#047857",
  successTint: "#D9F2E5",
  warning: "#92510A",
  warningTint: "#FDF0DC",
  error: "#B91C1C",
  errorPressed: "#991B1B",
  errorTint: "#FEE2E2",

  dark: "#0A2029",
  darkRaised: "#1C3A46",
  darkPressed: "#2B505E",
  onDark: "#FFFFFF",
  secondaryOnDark: "#B9D7E0",
  black: "#000000",
  scrim: "rgba(10, 32, 41, 0.6)",

  longAxis: "#22D3EE",
  shortAxis: "#34D399",
  atrialLine: "#FBBF24",
} as const;

export type PaletteColor = keyof typeof palette;

export const tones = {
  info: { foreground: "action", background: "actionTint" },
  neutral: { foreground: "secondaryText", background: "fill" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  error: { foreground: "error", background: "errorTint" },
} as const satisfies Record<string, { foreground: PaletteColor; background: PaletteColor }>;

export type Tone = keyof typeof tones;

/** PostScript names, which are also the file names, so one name works on both platforms. */
export const fontFamily = {
  display: "Lexend-SemiBold",
  displayMedium: "Lexend-Medium",
  body: "SourceSans3-Regular",
  bodyStrong: "SourceSans3-SemiBold",
} as const;

export const typography = {
  score: { fontFamily: fontFamily.display, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: fontFamily.display, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: fontFamily.display, fontSize: 19, lineHeight: 25 },
  heading: { fontFamily: fontFamily.displayMedium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.bodyStrong, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.bodyStrong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.bodyStrong, fontSize: 13, lineHeight: 18 },
  // Lexend has no tabular digits.
  number: {
    fontFamily: fontFamily.bodyStrong,
    fontSize: 18,
    lineHeight: 22,
    fontVariant: ["tabular-nums"],
  },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const cornerRadius = { card: 16, control: 14, field: 12, round: 999 } as const;

export const heights = { button: 52, field: 48, topBar: 56, tabBar: 68, touchTarget: 44 } as const;

/** WCAG asks for text at 200%; larger system settings are capped there. */
export const MAX_FONT_SCALE = 2;

export const DISABLED_OPACITY = 0.45;
