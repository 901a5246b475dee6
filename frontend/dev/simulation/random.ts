import fc from 'fast-check';

const POOL_SIZE = 1024;

export interface Random {
  /** From 0 up to, but excluding, 1. */
  getFraction(): number;
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key;
  sampleValue<Value>(arbitrary: fc.Arbitrary<Value>): Value;
}

export function createRandom(seed: number): Random {
  let pool: number[] = [];
  let poolCount = 0;

  function getFraction(): number {
    if (pool.length === 0) {
      poolCount += 1;
      const integers = fc.noBias(fc.noShrink(fc.nat(2 ** 31 - 1)));
      pool = fc.sample(integers, { seed: seed * 10_000 + poolCount, numRuns: POOL_SIZE });
    }
    return (pool.pop() ?? 0) / 2 ** 31;
  }

  const getInteger = (min: number, max: number): number => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    pickWeighted<Key extends string>(weights: Record<Key, number>) {
      const keys = (Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key));
      return keys[getInteger(0, keys.length - 1)];
    },
    sampleValue: (arbitrary) =>
      fc.sample(fc.noBias(arbitrary), { seed: getInteger(0, 2 ** 31 - 1), numRuns: 1 })[0],
  };
}
