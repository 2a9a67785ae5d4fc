import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { getPersistOptions } from "@/api/offlineCache";
import { queryClient } from "@/api/queryClient";
import { useSessionStore } from "@/features/auth/session";
import { useSyncCurrentUser } from "@/features/auth/useSyncCurrentUser";
import { STACK_PROPS } from "./stackProps";
import { usePrefetchCompetitions } from "./usePrefetchCompetitions";

// These slide up as cards. A native modal would cover the toasts on iOS.
const FORM_ROUTE_NAMES = [
  "competitions/new",
  "competitions/[competitionId]/edit",
  "competitions/[competitionId]/duplicate",
  "competitions/[competitionId]/enter-result",
];

function SignedInStack(): ReactElement {
  useSyncCurrentUser();
  usePrefetchCompetitions();
  return (
    <Stack
      {...STACK_PROPS}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: FORM_ROUTE_NAMES.includes(route.name) ? "slide_from_bottom" : "default",
      })}
    />
  );
}

export function SignedInLayout(): ReactElement | null {
  const userId = useSessionStore((state) => state.session?.user.id);
  // Unmounts the screens in the same render that ends the session, since they expect a user.
  if (!userId) return null;

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={getPersistOptions(userId)}>
      <SignedInStack />
    </PersistQueryClientProvider>
  );
}
