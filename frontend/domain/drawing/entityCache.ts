import isDeepEqual from 'fast-deep-equal';

function areInputsEqual(previous: readonly unknown[], next: readonly unknown[]): boolean {
  for (let index = 0; index < next.length; index++) {
    if (previous[index] !== next[index] && !isDeepEqual(previous[index], next[index])) return false;
  }
  return true;
}

/**
 * Keeps the last result of `compute` for each entity object, for as long as that object lives.
 * The other arguments are compared by value, because derived geometry can be rebuilt unchanged.
 */
export function memoizeByEntity<Entity extends object, Inputs extends unknown[], Result>(
  compute: (entity: Entity, ...inputs: Inputs) => Result,
): (entity: Entity, ...inputs: Inputs) => Result {
  const cache = new WeakMap<Entity, { inputs: Inputs; result: Result }>();
  return (entity, ...inputs) => {
    const entry = cache.get(entity);
    if (entry && areInputsEqual(entry.inputs, inputs)) {
      entry.inputs = inputs;
      return entry.result;
    }
    const result = compute(entity, ...inputs);
    cache.set(entity, { inputs, result });
    return result;
  };
}
