import { DefaultTheme, ThemeProvider } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useActiveColorScheme, useColors } from "@/theme";

/** Colours what shows behind the screens during transitions, which is white by default. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useActiveColorScheme() === "dark",
    colors: { ...DefaultTheme.colors, background, card: background },
  };

  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
