import { partialMatchKey, type InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { listCompetitionsQueryKey } from "./generated/@tanstack/react-query.gen";

type StoredQuery = PersistedClient["clientState"]["queries"][number];

// Android cannot read an AsyncStorage value above 2 MB.
export const MAX_CACHE_LENGTH = 1_500_000;
const MAX_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

function dropLaterPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Keeps the data and drops the last error, which would be out of date after a restart. */
function toStoredQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = dropLaterPages(state.data);
  return {
    ...query,
    state: { ...state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

/** The list of competitions leads to everything else, so it comes before the latest queries. */
function getPriority({ queryKey, state }: StoredQuery): number {
  const isCompetitionList = partialMatchKey(queryKey, listCompetitionsQueryKey());
  return isCompetitionList ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Serializes, in order of priority, the queries that fit within `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(toStoredQuery)
    .sort((a, b) => getPriority(b) - getPriority(a));

  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    queries.push(query);
    totalLength += length;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
