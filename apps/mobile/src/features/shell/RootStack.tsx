import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useSessionStore } from "@/features/auth/session";

export function RootStack(): ReactElement {
  const user = useSessionStore((state) => state.session?.user);
  const isSignedIn = user !== undefined;
  const isDeletionPending = Boolean(user?.deletionRequestedAt);

  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={isSignedIn && !isDeletionPending}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isDeletionPending}>
        <Stack.Screen name="cancel-deletion" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
