import { getNameKey } from "@laurel/core";

/** Up to this many players fit on a screen, so a search field would only be in the way. */
export const MAX_COUNT_WITHOUT_SEARCH = 8;

function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

/** Keeps those whose name or @username contains `searchText`, ignoring case and accents. */
export function searchPlayers<Person extends { name: string; username: string | null }>(
  people: Person[],
  searchText: string,
): Person[] {
  const searchKey = getSearchKey(searchText);
  if (searchKey === "") return people;
  return people.filter(
    ({ name, username }) =>
      getSearchKey(name).includes(searchKey) ||
      (username !== null && `@${username}`.includes(searchKey)),
  );
}
