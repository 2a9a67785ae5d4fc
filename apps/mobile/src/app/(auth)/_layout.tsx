import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { STACK_PROPS } from "@/features/shell/stackProps";

export const unstable_settings = { anchor: "sign-in" };

export default function SignedOutLayout(): ReactElement {
  return <Stack {...STACK_PROPS} />;
}
