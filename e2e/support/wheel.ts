import { expect, type Locator, type Page } from '@playwright/test';

import { DIAL_SIZE, getMiddleRadius, getPoint, TRACK_BAND } from '@/features/wheel/geometry';
import { toLocalTime, toMinuteOfDay } from '@/lib/time/localDate';

const TRACK_RADIUS = getMiddleRadius(TRACK_BAND);
const HOLD_MS = 700;

export function findArcs(page: Page): Locator {
  return page.getByTestId('wheel').getByTestId(/^arc-/);
}

export interface DrawnArc {
  start: string;
  end: string;
  outerRadius: number;
  innerRadius: number;
}

/** Measures the drawn arcs by sampling their outlines. Times are rounded to 5 minutes. */
export async function measureArcs(page: Page): Promise<DrawnArc[]> {
  const outlines = await findArcs(page).evaluateAll((paths: SVGPathElement[]) =>
    paths.map((path) =>
      Array.from({ length: 400 }, (_, index) => {
        const { x, y } = path.getPointAtLength((path.getTotalLength() * index) / 400);
        return { minute: ((Math.atan2(x, -y) / Math.PI) * 720 + 1440) % 1440, radius: Math.hypot(x, y) };
      }),
    ),
  );
  const formatMinute = (minute: number) => toLocalTime(Math.round(minute / 5) * 5);
  return outlines.map((points) => ({
    start: formatMinute(Math.min(...points.map(({ minute }) => minute))),
    end: formatMinute(Math.max(...points.map(({ minute }) => minute))),
    outerRadius: Math.max(...points.map(({ radius }) => radius)),
    innerRadius: Math.min(...points.map(({ radius }) => radius)),
  }));
}

/** `expectedSpans` are such as "10:00-10:30". */
export async function expectArcs(page: Page, expectedSpans: string[]): Promise<void> {
  await expect
    .poll(async () => (await measureArcs(page)).map(({ start, end }) => `${start}-${end}`))
    .toEqual(expectedSpans);
}

/** The screen position at `minutesFromTop` clockwise from the cursor. */
async function getScreenPoint(
  page: Page,
  minutesFromTop: number,
  radius = TRACK_RADIUS,
): Promise<[number, number]> {
  const box = await page.getByTestId('wheel').boundingBox();
  if (!box) throw new Error('The wheel is not visible.');
  const { x, y } = getPoint(minutesFromTop, (radius * box.width) / DIAL_SIZE);
  return [box.x + box.width / 2 + x, box.y + box.height / 2 + y];
}

export async function getCursorMinute(page: Page): Promise<number> {
  return toMinuteOfDay(await page.getByTestId('cursor-time').innerText());
}

/** Moves the pointer along the track in steps of at most `stepMinutes`. */
async function moveAlongTrack(
  page: Page,
  fromMinutes: number,
  toMinutes: number,
  stepMinutes = 20,
): Promise<void> {
  const stepCount = Math.ceil(Math.abs(toMinutes - fromMinutes) / stepMinutes);
  for (let step = 1; step <= stepCount; step += 1) {
    await page.mouse.move(
      ...(await getScreenPoint(page, fromMinutes + ((toMinutes - fromMinutes) * step) / stepCount)),
    );
  }
}

/** Drags the dial so that the cursor moves by `minutes`, and stops before lifting so that it does not coast. */
export async function turnWheel(page: Page, minutes: number): Promise<void> {
  const start = await getScreenPoint(page, minutes);
  await page.mouse.move(...start);
  await page.mouse.down();
  await moveAlongTrack(page, minutes, minutes - Math.sign(minutes) * 30, 30);
  await moveAlongTrack(page, minutes - Math.sign(minutes) * 30, 0);
  for (let index = 0; index < 4; index += 1) {
    await page.waitForTimeout(100);
    await page.mouse.move(...(await getScreenPoint(page, 0, TRACK_RADIUS + (index % 2) * 0.1)));
  }
  await page.mouse.up();
}

export async function tapTime(page: Page, time: string, radius?: number): Promise<void> {
  await page.mouse.click(
    ...(await getScreenPoint(page, toMinuteOfDay(time) - (await getCursorMinute(page)), radius)),
  );
}

/** Presses and holds at `time`, then drags to `toTime` and lifts. */
export async function holdTime(page: Page, time: string, toTime = time): Promise<void> {
  const cursorMinute = await getCursorMinute(page);
  const fromMinutes = toMinuteOfDay(time) - cursorMinute;
  await page.mouse.move(...(await getScreenPoint(page, fromMinutes)));
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await expect(page.getByTestId('wheel-center')).toContainText(/ADD AT|MOVE TO|ENDS AT/);
  await moveAlongTrack(page, fromMinutes, toMinuteOfDay(toTime) - cursorMinute);
  await page.mouse.up();
}
