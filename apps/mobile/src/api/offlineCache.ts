import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { queryClient } from "./queryClient";
import { serializeCache } from "./serializeCache";

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "offline-cache",
  serialize: serializeCache,
});

export function getPersistOptions(
  userId: string,
): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister,
    // The default of 24 hours would empty the cache between a club's weekly meetings.
    maxAge: Infinity,
    // Discards a cache written for another user, or by a version with other response types.
    buster: `${userId}:${Constants.expoConfig?.version ?? ""}`,
    dehydrateOptions: {
      // A failed refetch leaves the previous data readable, unless the resource is gone.
      shouldDehydrateQuery: ({ state, gcTime }) =>
        state.data !== undefined && state.error?.status !== 404 && gcTime === Infinity,
      shouldDehydrateMutation: () => false,
    },
  };
}

export async function clearOfflineCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
