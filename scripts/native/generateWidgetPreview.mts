// Draws the picture for Android's widget picker from the widget's own SVG. Bars stand for text, in any language.
import { chromium } from '@playwright/test';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { selectFormatter } from '@/features/settings/profile';
import { buildWheelSvg, buildWidgetContent } from '@/features/widgets/widgetContent';
import { buildWidgetSnapshot } from '@/features/widgets/widgetSnapshot';
import { createSampleRuntime } from '@dev/testing/widgetSample';

import { getChromiumPath } from '../../e2e/support/environment';

const { light } = COLORS_BY_SCHEME;
const { store, services } = await createSampleRuntime();
const [state, nowMs] = [store.getState(), services.clock.getNow()];
const [entry] = buildWidgetContent(buildWidgetSnapshot(state, nowMs), nowMs, selectFormatter(state)).timeline;
if (!entry) throw new Error('The sample timeline is empty.');

const bars = [
  { width: 90, height: 18, color: light.work },
  { width: 250, height: 34, color: light.text },
  { width: 170, height: 18, color: light.border },
  { width: 300, height: 18, color: light.border },
].map(
  ({ width, height, color }) =>
    `<div style="width:${width}px;height:${height}px;margin:22px 0;border-radius:20px;background:${color}"></div>`,
);

const browser = await chromium.launch({ executablePath: getChromiumPath() });
const page = await browser.newPage({ viewport: { width: 760, height: 360 } });
await page.setContent(
  `<body style="margin:0"><div style="display:flex;align-items:center;gap:40px;padding:30px;border-radius:48px;background:${light.surface}">${buildWheelSvg(entry, 'light')}<div>${bars.join('')}</div></div></body>`,
);
await page.screenshot({ path: 'mobile/assets/widget-preview.png', omitBackground: true });
await browser.close();
