import * as drawing from './drawing';
import * as tools from './tools';

interface Worklet {
  __closure: Record<string, unknown>;
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

function isPlainData(value: object): boolean {
  return Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
}

/**
 * The paths of the values under `value` that fail on a phone's UI thread: an ordinary function, a class
 * instance, or `undefined`, which a worklet captures for a declaration that comes after it.
 */
function findInvalidCaptures(value: unknown, path: string): string[] {
  const findInMembers = (members: object): string[] =>
    Object.entries(members).flatMap(([name, member]) => findInvalidCaptures(member, `${path}.${name}`));

  if (isWorklet(value)) return findInMembers(value.__closure);
  if (value === undefined || typeof value === 'function') return [path];
  if (value === null || typeof value !== 'object') return [];
  return isPlainData(value) ? findInMembers(value) : [path];
}

const worklets = Object.entries<unknown>({ ...drawing, ...tools }).filter(([, value]) => isWorklet(value));

test.each(worklets)('%s captures only worklets and plain data', (name, worklet) => {
  expect(findInvalidCaptures(worklet, name)).toEqual([]);
});

test('a worklet that calls an ordinary function is reported', () => {
  const getWidth = (): number => 1;
  const getArea = (): number => {
    'worklet';
    return getWidth() ** 2;
  };

  expect(findInvalidCaptures(getArea, 'getArea')).toEqual(['getArea.getWidth']);
});
