import {
  filterPlansByName,
  findPlanNameError,
  formatEditDate,
  getDaysUntilPurge,
  getUnusedPlanName,
  normalizePlanName,
  sortPlans,
} from '.';

const createPlan = (name, createdAt = '2027-01-01T00:00:00Z', updatedAt = createdAt) => ({
  name,
  createdAt,
  updatedAt,
});
const getNames = (plans) => plans.map((plan) => plan.name);
const getLocalIsoDate = (text) => new Date(text).toISOString();

describe('sortPlans', () => {
  const plans = [
    createPlan('flat 10', '2027-01-01T00:00:00Z', '2027-01-09T00:00:00Z'),
    createPlan('Flat 2', '2027-01-03T00:00:00Z', '2027-01-04T00:00:00Z'),
    createPlan('Étage', '2027-01-02T00:00:00Z', '2027-01-05T00:00:00Z'),
  ];

  test.each([
    ['lastEdited', ['flat 10', 'Étage', 'Flat 2']],
    ['newest', ['Flat 2', 'Étage', 'flat 10']],
    ['name', ['Étage', 'Flat 2', 'flat 10']],
  ])('orders by %s', (order, expectedNames) => {
    expect(getNames(sortPlans(plans, order))).toEqual(expectedNames);
  });
});

describe('filterPlansByName', () => {
  const plans = [createPlan('Café Müller'), createPlan('Mum’s lake house')];

  test.each([
    ['  CAFE ', ['Café Müller']],
    ["house mum's", ['Mum’s lake house']],
    ['', ['Café Müller', 'Mum’s lake house']],
    ['office', []],
  ])('matches %j', (query, expectedNames) => {
    expect(getNames(filterPlansByName(plans, query))).toEqual(expectedNames);
  });
});

describe('formatEditDate', () => {
  const nowMs = new Date('2027-01-10T15:00:00').getTime();

  test.each([
    ['2027-01-10T15:20:00', 'Just now'],
    ['2027-01-10T14:59:30', 'Just now'],
    ['2027-01-10T14:35:00', '25 min ago'],
    ['2027-01-10T09:00:00', '6 h ago'],
    ['2027-01-09T23:00:00', 'Yesterday'],
    ['2027-01-03T12:00:00', '3 Jan'],
    ['2026-12-12T12:00:00', '12 Dec 2026'],
  ])('formats %s as %s', (localDate, expected) => {
    expect(formatEditDate(getLocalIsoDate(localDate), nowMs)).toBe(expected);
  });
});

describe('getDaysUntilPurge', () => {
  const nowMs = Date.parse('2027-01-31T12:00:00Z');

  test.each([
    ['2027-01-31T11:00:00Z', 30],
    ['2027-01-21T11:00:00Z', 20],
    ['2027-01-01T13:00:00Z', 1],
  ])('counts from %s', (deletedAt, expected) => {
    expect(getDaysUntilPurge(deletedAt, nowMs)).toBe(expected);
  });
});

describe('plan names', () => {
  test('a pasted name becomes one trimmed line', () => {
    expect(normalizePlanName('  Lake\n\thouse\u0000 ')).toBe('Lake house');
  });

  test.each([
    ['', 'empty'],
    ['🏠'.repeat(60), null],
    ['a'.repeat(61), 'too_long'],
  ])('findPlanNameError(%j) is %s', (name, expected) => {
    expect(findPlanNameError(name)).toBe(expected);
  });

  test('a default name takes the lowest unused number', () => {
    expect(getUnusedPlanName('Studio', ['Studio', 'Studio 2', 'Studio 4'])).toBe('Studio 3');
  });
});
