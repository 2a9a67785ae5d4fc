export type Random = {
  /** From 0, inclusive, to 1, exclusive. */
  getFraction(): number;
  /** From 0, inclusive, to `end`, exclusive. */
  getInteger(end: number): number;
  /** `count` different items, in random order. */
  pickItems<Item>(items: readonly Item[], count: number): Item[];
};

/** A Lehmer generator: the same seed gives the same data on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function getInteger(end: number): number {
    return Math.floor(getFraction() * end);
  }

  function pickItems<Item>(items: readonly Item[], count: number): Item[] {
    const indexes = new Set<number>();
    while (indexes.size < count) indexes.add(getInteger(items.length));
    return [...indexes].map((index) => items[index]!);
  }

  return { getFraction, getInteger, pickItems };
}
