import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { Marcellus_400Regular } from "@expo-google-fonts/marcellus/400Regular";
import { createContext, use } from "react";
import { StyleSheet, useColorScheme, type TextStyle } from "react-native";

// Every text colour has a contrast of at least 4.8:1 on background and on accentBackground.
const LIGHT_COLORS = {
  background: "#F7F5EF",
  surface: "#FFFEFB",
  text: "#191B21",
  textMuted: "#62656E",
  border: "rgba(25, 27, 33, 0.13)",
  fill: "rgba(25, 27, 33, 0.06)",
  accent: "#AC8A48",
  accentText: "#7B6030",
  accentBackground: "rgba(172, 138, 72, 0.12)",
  textSelection: "rgba(172, 138, 72, 0.35)",
  positive: "#2B6A4A",
  negative: "#A6442F",
  negativeBackground: "rgba(166, 68, 47, 0.08)",
  primary: "#131B2C",
  onPrimary: "#F7F5EF",
  panel: "#131B2C",
  panelFrame: "rgba(201, 167, 101, 0.55)",
  sheet: "#F7F5EF",
  backdrop: "#0E1420",
  switchThumb: "#FFFEFB",
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  background: "#0E1420",
  surface: "#161E2F",
  text: "#F1EEE5",
  textMuted: "#9DA3B2",
  border: "rgba(241, 238, 229, 0.14)",
  fill: "rgba(241, 238, 229, 0.07)",
  accent: "#C9A765",
  accentText: "#DDBF83",
  accentBackground: "rgba(201, 167, 101, 0.14)",
  textSelection: "rgba(201, 167, 101, 0.35)",
  positive: "#7CC79E",
  negative: "#EE9580",
  negativeBackground: "rgba(238, 149, 128, 0.1)",
  primary: "#DDBF83",
  onPrimary: "#131B2C",
  panel: "#1A2439",
  panelFrame: "rgba(201, 167, 101, 0.55)",
  sheet: "#121927",
  backdrop: "#000000",
  switchThumb: "#F1EEE5",
};

const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const fontAssets = {
  Marcellus_400Regular,
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
};

export const fonts = {
  serif: "Marcellus_400Regular",
  sans: "IBMPlexSans_400Regular",
  sansMedium: "IBMPlexSans_500Medium",
  mono: "IBMPlexMono_400Regular",
  monoMedium: "IBMPlexMono_500Medium",
} satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  title: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  name: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.sansMedium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.sansMedium, fontSize: 13, lineHeight: 19 },
  numberHero: { fontFamily: fonts.monoMedium, fontSize: 52, lineHeight: 60 },
  numberLarge: { fontFamily: fonts.monoMedium, fontSize: 28, lineHeight: 32 },
  number: { fontFamily: fonts.monoMedium, fontSize: 17, lineHeight: 22 },
  delta: { fontFamily: fonts.monoMedium, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
  label: {
    fontFamily: fonts.monoMedium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: "uppercase",
  },
  button: {
    fontFamily: fonts.monoMedium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 2,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const radii = { sm: 4, md: 8, sheet: 20, full: 999 };
export const sizes = { touchTarget: 44, control: 52, icon: 22, iconSmall: 16, iconStroke: 1.6 };

/** Overrides the system colour scheme for a subtree, such as the content of a dark panel. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  return use(ColorSchemeContext) ?? (systemScheme === "dark" ? "dark" : "light");
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveColorScheme()];
}

/** Builds one StyleSheet per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(defineStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
