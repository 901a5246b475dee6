import {
  createSingleRoomPlan,
  createTwoRoomPlan,
  createWallRectangle,
  withOpening,
  withRoom,
} from '@/domain/drawing/testing/samplePlans';
import { EMPTY_PRODUCT_INDEX } from '@/domain/items';
import { createPlanFromWalls } from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';
import type { Plan } from '@/types/plan';

import {
  createPicturePage,
  createPrintHtml,
  createPrintPages,
  FOOTER_TEXT,
  getPaperLayout,
  type ExportSubject,
  type Page,
} from '.';

function createSubject(plan: Plan, fields: Partial<ExportSubject> = {}): ExportSubject {
  const dateMs = new Date(2027, 0, 10).getTime();
  return {
    plan,
    products: EMPTY_PRODUCT_INDEX,
    name: 'Flat',
    units: 'metric',
    dateMs,
    hasFooter: true,
    ...fields,
  };
}

function printOnA4(plan: Plan, fields?: Partial<ExportSubject>): Page[] {
  return createPrintPages(createSubject(plan, fields), getPaperLayout(plan, 'A4'));
}

function getTexts(page: Page): string[] {
  return page.texts.map(({ text }) => text);
}

function createRectanglePlan(widthCm: number, depthCm: number): Plan {
  return createPlanFromWalls(createWallRectangle([0, 0], widthCm, depthCm));
}

describe('getPaperLayout', () => {
  it.each([
    [400, 280, 'A4', 20],
    [800, 600, 'A4', 50],
    [1400, 900, 'A4', 100],
    [1400, 900, 'A3', 50],
    [1400, 900, 'Letter', 100],
    [4000, 2500, 'A4', 200],
  ] as const)('fits %i by %i cm on %s at 1:%i', (widthCm, depthCm, paperName, expectedDenominator) => {
    const layout = getPaperLayout(createRectanglePlan(widthCm, depthCm), paperName);
    expect(layout.scaleDenominator).toBe(expectedDenominator);
  });

  it('turns the paper to match the plan', () => {
    expect(getPaperLayout(createRectanglePlan(900, 400), 'A4').sizePt).toEqual({ width: 842, height: 595 });
    expect(getPaperLayout(createRectanglePlan(400, 900), 'A4').sizePt).toEqual({ width: 595, height: 842 });
  });

  it('has a scale for a plan that spans the coordinate limits', () => {
    const corners = [-99_000, 99_000].flatMap((position) =>
      createWallRectangle([position, position], 400, 400),
    );
    expect(getPaperLayout(createPlanFromWalls(corners), 'Letter').scaleDenominator).toBe(20_000);
  });
});

describe('the drawing page', () => {
  it('gives inside and overall dimensions', () => {
    const [page] = printOnA4(createSingleRoomPlan());
    expect(getTexts(page)).toEqual(expect.arrayContaining(['3.80 m', '2.80 m', '4.20 m', '3.20 m']));
  });

  it('measures partitions at a scale where the editor hides them', () => {
    const plan = createPlanFromWalls([
      ...createWallRectangle([0, 0], 1800, 1200),
      ...createWallRectangle([500, 300], 610, 410, { thicknessCm: 10 }),
    ]);
    const [page] = printOnA4(plan);
    expect(getTexts(page)).toEqual(expect.arrayContaining(['1:100 on A4', '6.00 m', '4.00 m']));
  });

  it('names each room with its area', () => {
    const [page] = printOnA4(withRoom(createSingleRoomPlan(), 200, 150, { label: 'Study' }));
    expect(getTexts(page)).toEqual(expect.arrayContaining(['Study', '10.64 m²']));
  });

  it('uses imperial units throughout', () => {
    const texts = printOnA4(createSingleRoomPlan(), { units: 'imperial' }).flatMap(getTexts);
    expect(texts).toContain(`12' 5½"`);
    expect(texts.filter((text) => /\d c?m/.test(text))).toEqual([]);
  });

  it('claims no paper scale in a picture', () => {
    const texts = getTexts(createPicturePage(createSubject(createSingleRoomPlan())));
    expect(texts.filter((text) => text.startsWith('1:'))).toEqual([]);
  });
});

describe('the lists', () => {
  it('cover rooms, paint, doors, windows and furniture', () => {
    const headings = ['Rooms', 'Wall paint, less doors and windows', 'Doors', 'Windows', 'Furniture'];
    expect(getTexts(printOnA4(createTwoBedroomFlat())[1])).toEqual(expect.arrayContaining(headings));
  });

  it('count equal doors on one row', () => {
    const door = { widthCm: 80, heightCm: 200 };
    const plan = withOpening(withOpening(createTwoRoomPlan(), 200, 0, door), 600, 0, door);
    expect(getTexts(printOnA4(plan)[1]).join('|')).toContain('Door|80 cm × 200 cm|2');
  });

  it('continue on further pages and lose no row', () => {
    const walls = Array.from({ length: 150 }, (_, index) =>
      createWallRectangle([(index % 15) * 400, Math.floor(index / 15) * 400], 300, 300),
    );
    const [, ...listPages] = printOnA4(createPlanFromWalls(walls.flat()));
    expect(listPages.length).toBeGreaterThan(1);
    expect(listPages.flatMap(getTexts).filter((text) => text === 'Room')).toHaveLength(150);
  });
});

describe('the footer', () => {
  it.each([true, false])('is on every page if hasFooter is %s, else on none', (hasFooter) => {
    const plan = createSingleRoomPlan();
    const pages = [...printOnA4(plan, { hasFooter }), createPicturePage(createSubject(plan, { hasFooter }))];
    expect(pages.map((page) => getTexts(page).includes(FOOTER_TEXT))).toEqual([
      hasFooter,
      hasFooter,
      hasFooter,
    ]);
  });
});

describe('createPrintHtml', () => {
  it('keeps markup in names as text', () => {
    const name = '</title><script>&"';
    const plan = withRoom(createSingleRoomPlan(), 200, 150, { label: '<img src=x>' });
    const html = createPrintHtml(name, printOnA4(plan, { name }), getPaperLayout(plan, 'A4').sizePt);
    expect(html).not.toMatch(/<script|<img/);
    expect(html).toContain('&lt;/title&gt;&lt;script&gt;&amp;&quot;');
  });
});
