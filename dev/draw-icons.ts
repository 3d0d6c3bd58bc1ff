// Draws the app's icons from its mark: npm run icons
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { PALETTES, type Palette } from '@catkin/mobile/src/constants/colors';
import { CATKIN_MARK } from '@catkin/mobile/src/constants/mark';
import { chromiumLaunchOptions } from './server/chromium';

const inksOf = ({ accent, bands }: Palette) => ({ wood: accent, pollen: bands[2].mark });
const WHITE = { wood: '#fff', pollen: '#fff' };

/** Android crops an adaptive icon to its middle two thirds, so those marks are smaller. */
const ICONS = {
  icon: { pixels: 1024, share: 0.76, ground: PALETTES.light.page, ...inksOf(PALETTES.light) },
  mark: { pixels: 1024, share: 0.52, ground: 'none', ...inksOf(PALETTES.light) },
  'mark-dark': { pixels: 1024, share: 0.52, ground: 'none', ...inksOf(PALETTES.dark) },
  'mark-white': { pixels: 1024, share: 0.52, ground: 'none', ...WHITE },
  notification: { pixels: 96, share: 1, ground: 'none', ...WHITE },
};

const { viewBox, twig, leaf, scales } = CATKIN_MARK;
const browser = await chromium.launch(chromiumLaunchOptions());
for (const [name, { pixels, share, ground, wood, pollen }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground}">
    <svg width="${pixels * share}" viewBox="${viewBox}">
      ${scales.map(({ cx, cy, rx, ry }) => `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="${pollen}"/>`).join('')}
      <path d="${twig}" stroke="${wood}" stroke-width="3.5" stroke-linecap="round" fill="none"/>
      <path d="${leaf}" fill="${wood}"/>
    </svg>`);
  const path = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: ground === 'none' });
}
await browser.close();
