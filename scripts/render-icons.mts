// Renders the app's icons from apps/mobile/assets/lark.svg. Usage: npx tsx scripts/render-icons.mts
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import which from 'which';

const ASSETS_URL = new URL('../apps/mobile/assets/', import.meta.url);
const BACKGROUND = `
  radial-gradient(circle at 92% 4%, #ffffff1f 30%, transparent 30.1%),
  linear-gradient(135deg, #4433C4, #7A2FD0, #C2357F)`;

const larkSvg = await readFile(new URL('lark.svg', ASSETS_URL), 'utf8');
const silhouetteSvg = `
  <svg viewBox="0 0 1024 1024">
    <style>.detail { fill: black; stroke: black } path:not(.detail) { filter: brightness(9) }</style>
    <mask id="silhouette">${larkSvg}</mask>
    <rect width="1024" height="1024" fill="white" mask="url(#silhouette)"/>
  </svg>`;

// Android crops an adaptive icon to the middle two thirds.
const ICONS = [
  { name: 'icon', size: 1024, svg: larkSvg, scale: 0.92, background: BACKGROUND, radius: '0' },
  {
    name: 'adaptive-icon',
    size: 1024,
    svg: larkSvg,
    scale: 0.62,
    background: BACKGROUND,
    radius: '0',
  },
  {
    name: 'splash-icon',
    size: 600,
    svg: larkSvg,
    scale: 0.82,
    background: BACKGROUND,
    radius: '50%',
  },
  { name: 'favicon', size: 64, svg: larkSvg, scale: 1, background: BACKGROUND, radius: '24%' },
  {
    name: 'notification-icon',
    size: 96,
    svg: silhouetteSvg,
    scale: 1.18,
    background: 'none',
    radius: '0',
  },
];

const browser = await chromium.launch({ executablePath: await which('chromium') });
for (const { name, size, svg, scale, background, radius } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0">
      <div style="height: 100vh; overflow: hidden; border-radius: ${radius}; background: ${background}">
        <div style="height: 100vh; scale: ${String(scale)}">${svg}</div>
      </div>
    </body>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, ASSETS_URL)),
    omitBackground: true,
  });
}
await browser.close();
