import type { Stack } from "expo-router";
import type { ComponentProps } from "react";
import { SheetProvider } from "@/ui/SheetProvider";

/** Screens draw their own headers, and each hosts its own sheets. */
export const STACK_PROPS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <SheetProvider>{children}</SheetProvider>,
};
