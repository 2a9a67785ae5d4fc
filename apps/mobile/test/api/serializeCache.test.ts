import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { listCompetitionsQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { MAX_CACHE_LENGTH, serializeCache } from "@/api/serializeCache";

function createClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function saveAndRestore(client: QueryClient): QueryClient {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true });
  const text = serializeCache({ buster: "", timestamp: 0, clientState });
  const restoredClient = createClient();
  hydrate(restoredClient, (JSON.parse(text) as PersistedClient).clientState);
  return restoredClient;
}

function getKeys(client: QueryClient): unknown[] {
  return client.getQueriesData({}).map(([[key]]) => key);
}

it("drops the oldest query when the cache is too long", () => {
  const client = createClient();
  const data = "x".repeat(MAX_CACHE_LENGTH * 0.4);
  client.setQueryData(["oldest"], data, { updatedAt: 1 });
  client.setQueryData(["newest"], data, { updatedAt: 3 });
  client.setQueryData(["middle"], data, { updatedAt: 2 });

  expect(getKeys(saveAndRestore(client))).toEqual(["newest", "middle"]);
});

it("keeps the list of competitions before any newer query", () => {
  const client = createClient();
  const data = "x".repeat(MAX_CACHE_LENGTH * 0.6);
  client.setQueryData(listCompetitionsQueryKey(), data, { updatedAt: 1 });
  client.setQueryData(["newer"], data, { updatedAt: 2 });

  expect(getKeys(saveAndRestore(client))).toEqual([{ _id: "listCompetitions" }]);
});

it("keeps older queries when a newer one is too long on its own", () => {
  const client = createClient();
  client.setQueryData(["short"], "x", { updatedAt: 1 });
  client.setQueryData(["long"], "x".repeat(MAX_CACHE_LENGTH), { updatedAt: 2 });

  expect(getKeys(saveAndRestore(client))).toEqual(["short"]);
});

it("keeps the first two pages of a paged list", () => {
  const client = createClient();
  client.setQueryData(["matches"], { pages: ["a", "b", "c"], pageParams: [null, "1", "2"] });

  expect(saveAndRestore(client).getQueryData(["matches"])).toEqual({
    pages: ["a", "b"],
    pageParams: [null, "1"],
  });
});

it("keeps the data of a failed refetch, without its error", async () => {
  const client = createClient();
  client.setQueryData(["players"], ["Ada"]);
  await client.prefetchQuery({
    queryKey: ["players"],
    queryFn: () => Promise.reject(new Error("Unreachable")),
  });

  expect(saveAndRestore(client).getQueryState(["players"])).toMatchObject({
    data: ["Ada"],
    error: null,
    status: "success",
  });
});
