import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { stackProps } from "@/features/shell/stackProps";

export const unstable_settings = { anchor: "sign-in" };

export default function SignedOutLayout(): ReactElement {
  return <Stack {...stackProps} />;
}
