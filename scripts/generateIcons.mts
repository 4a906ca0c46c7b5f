// Draws the app icon, the Android adaptive layers and the splash image into mobile/assets.
import { chromium } from '@playwright/test';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { buildLinePath } from '@/features/wheel/geometry';

import { getChromiumPath } from '../e2e/support/environment';

const { light, dark } = COLORS_BY_SCHEME;

function drawLogo(colors: [string, string, string], needleColor: string): string {
  const ranges = [
    { startMinute: 130, endMinute: 470 },
    { startMinute: 650, endMinute: 830 },
    { startMinute: 1010, endMinute: 1310 },
  ];
  const arcs = ranges.map(
    (range, index) => `<path d="${buildLinePath(range, 100)}" stroke="${colors[index]}" stroke-width="50"/>`,
  );
  const needle = `<path d="M0 0V-118" stroke="${needleColor}" stroke-width="16"/><circle r="24" fill="${needleColor}"/>`;
  return `<g fill="none" stroke-linecap="round">${arcs.join('')}${needle}</g>`;
}

const logoOnViolet = drawLogo(['#FFFFFF', dark.reading, '#C9C4FF'], '#FFFFFF');

/** `extent` is half the drawn square, in the logo's units; the logo itself reaches 125. */
const IMAGES = [
  {
    name: 'icon',
    extent: 180,
    content: `<rect x="-180" y="-180" width="360" height="360" fill="${light.primary}"/>${logoOnViolet}`,
  },
  { name: 'adaptive-icon', extent: 270, content: logoOnViolet },
  { name: 'monochrome-icon', extent: 270, content: drawLogo(['#FFF', '#FFF', '#FFF'], '#FFF') },
  { name: 'notification-icon', extent: 135, content: drawLogo(['#FFF', '#FFF', '#FFF'], '#FFF') },
  {
    name: 'splash-icon',
    extent: 150,
    content: drawLogo([light.primary, dark.reading, dark.primary], light.currentTime),
  },
];

const browser = await chromium.launch({ executablePath: getChromiumPath() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { name, extent, content } of IMAGES) {
  const viewBox = `${-extent} ${-extent} ${2 * extent} ${2 * extent}`;
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${content}</svg></body>`,
  );
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
