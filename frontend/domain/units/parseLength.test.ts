import { parseLength, parseSize, parseWallLength } from './parseLength';

describe('parseWallLength', () => {
  test.each([
    ['400', 400],
    ['400 cm', 400],
    ['4m', 400],
    ['4.00 m', 400],
    ['4,00 m', 400],
    ['4000mm', 400],
    ['4,000 mm', 400],
    ['4 m 0', 400],
    ['4m25', 425],
    ['4 M 25 CM', 425],
    ['  4 Metres ', 400],
    ['3.5', 350],
    ['3,5', 350],
    ['3.', 300],
    ['.9', 90],
    ['4.35', 435],
    ['12.5', 12.5],
    ['4', 4],
    [`12'6"`, 381],
  ])('reads metric %j as %d cm', (text, expectedCm) => {
    expect(parseWallLength(text, 'metric')).toBe(expectedCm);
  });

  test.each([
    [`12'6"`, 381],
    [`12' 6`, 381],
    ['12ft 6in', 381],
    ['12 FT. 6 IN.', 381],
    ['12 feet 6 inches', 381],
    [`12'-6"`, 381],
    [`12' 6''`, 381],
    ['12′6″', 381],
    ['12 6', 381],
    [`12.5'`, 381],
    ['12.5', 381],
    ['12½', 381],
    ['150"', 381],
    [`12' 6 1/2"`, 382.27],
    [`12' 6-1/2"`, 382.27],
    ['12’ 6½”', 382.27],
    [`12' ½"`, 367.03],
    ['4 m', 400],
    ['400cm', 400],
  ])('reads imperial %j as %d cm', (text, expectedCm) => {
    expect(parseWallLength(text, 'imperial')).toBe(expectedCm);
  });

  test.each(['', ' ', '.', 'm', 'abc', '-4', '4 km', '1e3', '4.0.0', '1/0', `6" 12'`, `4 m 6"`, '1 2 3'])(
    'rejects %j in both unit systems',
    (text) => {
      expect([parseWallLength(text, 'metric'), parseWallLength(text, 'imperial')]).toEqual([null, null]);
    },
  );

  test('rejects two bare numbers in metric', () => {
    expect(parseWallLength('4 25', 'metric')).toBeNull();
  });
});

describe('parseSize', () => {
  test.each([
    ['7.5', 'metric', 7.5],
    ['2.1 m', 'metric', 210],
    ['32', 'imperial', 81.28],
    ['4½', 'imperial', 11.43],
    [`6' 8`, 'imperial', 203.2],
  ] as const)('reads %j in %s as %d cm', (text, units, expectedCm) => {
    expect(parseSize(text, units)).toBe(expectedCm);
  });
});

describe('parseLength', () => {
  test.each([
    ['400', 'metric', 'cm'],
    ['3.5', 'metric', 'm'],
    ['4 m', 'metric', null],
    [`12' 6`, 'imperial', 'in'],
  ] as const)('reports the implied unit of %j in %s', (text, units, expectedUnit) => {
    expect(parseLength(text, units, 'wallLength')?.impliedUnit).toBe(expectedUnit);
  });
});
