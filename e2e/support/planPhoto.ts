import type { Point } from '@/domain/geometry/types';

import type { Phone } from './phone';

/** A plan drawn for the tests: three rooms, three doors and four windows. One unit is one centimetre. */
const PLAN_SVG = `
<svg viewBox="-100 -100 1100 825" width="1100" height="825" fill="none" stroke="#222" font-family="sans-serif">
  <rect x="-100" y="-100" width="1100" height="825" fill="#f7f5f0" stroke="none"/>
  <path d="M0 0H900V620H0Z" stroke-width="20"/>
  <path d="M520 0V620M520 350H900" stroke-width="12"/>
  <path d="M170 0H330M650 0H780M0 230V390M900 430V530M330 620H420M520 220V300M520 400V480" stroke="#f7f5f0" stroke-width="22"/>
  <path d="M170-9H330V9H170ZM170 0H330M650-9H780V9H650ZM650 0H780M-9 230V390H9V230ZM0 230V390M891 430V530H909V430ZM900 430V530" stroke-width="2"/>
  <path d="M420 610V520A90 90 0 0 0 330 610M526 300H606A80 80 0 0 0 526 220M526 400H606A80 80 0 0 1 526 480" stroke-width="2"/>
  <path d="M60 470H260V560H60ZM80 470V540H240V470M690 60H870V220H690ZM830 60V220M790 550H870V595H790Z" stroke="#666" stroke-width="1.5"/>
  <path d="M10-50H514M10-60V-40M514-60V-40" stroke-width="1"/>
  <g fill="#333" stroke="none" font-size="24" text-anchor="middle">
    <text x="262" y="-58">5.04 m</text><text x="260" y="230">Living room</text>
    <text x="740" y="290">Bedroom</text><text x="740" y="460">Bathroom</text>
  </g>
</svg>`;

/** The inside of the living room's top wall, in the drawing's pixels. */
export const MARKED_WALL = { start: { x: 110, y: 110 }, end: { x: 614, y: 110 }, lengthCm: 504 };

const PHOTO_SIZE = { width: 1200, height: 1000 };
/** The perspective distance is the focal length of a phone's main camera at this photo size. */
const PAPER_TRANSFORM = 'perspective(940px) rotateX(16deg) rotateZ(-3deg) scale(0.8)';

/** Points are fractions of the photo's width and height. */
export interface PlanPhoto {
  jpeg: Buffer;
  paperCorners: Point[];
  wallEnds: Point[];
}

async function photographPage(phone: Phone, bodyHtml: string): Promise<{ jpeg: Buffer; markers: Point[] }> {
  const page = await phone.page.context().newPage();
  await page.setViewportSize(PHOTO_SIZE);
  await page.setContent(
    `<meta name="viewport" content="width=device-width, initial-scale=1"><body style="margin:0">${bodyHtml}`,
  );
  const jpeg = await page.screenshot({ type: 'jpeg', scale: 'css' });
  const markers = await page
    .locator('i')
    .evaluateAll((elements) =>
      elements
        .map((element) => element.getBoundingClientRect())
        .map(({ x, y }) => ({ x: x / innerWidth, y: y / innerHeight })),
    );
  await page.close();
  return { jpeg, markers };
}

/** The plan on a sheet of paper that lies on a table, seen at an angle. */
export async function createPlanPhoto(phone: Phone): Promise<PlanPhoto> {
  const points = [
    { x: 0, y: 0 },
    { x: 1100, y: 0 },
    { x: 1100, y: 825 },
    { x: 0, y: 825 },
    MARKED_WALL.start,
    MARKED_WALL.end,
  ];
  const markerHtml = points
    .map(({ x, y }) => `<i style="position:absolute;left:${x}px;top:${y}px"></i>`)
    .join('');
  const { jpeg, markers } = await photographPage(
    phone,
    `<div style="height:100vh;display:grid;place-items:center;overflow:hidden;background:linear-gradient(120deg,#a5805a,#6f5238)">
       <div style="height:825px;transform:${PAPER_TRANSFORM};box-shadow:0 6px 24px #0006">${PLAN_SVG}${markerHtml}</div>
     </div>`,
  );
  return { jpeg, paperCorners: markers.slice(0, 4), wallEnds: markers.slice(4) };
}

export async function createBlankPhoto(phone: Phone): Promise<Buffer> {
  return (await photographPage(phone, '<div style="height:100vh;background:#f4f2ee"></div>')).jpeg;
}
