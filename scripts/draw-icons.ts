// Redraws the app's icons and splash from its logo: npx tsx scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { logoSvg, type LogoOptions } from '../packages/mobile/theme/logo';
import { chromiumOptions } from '../test/support/chromium';

const PICTURES: Record<string, LogoOptions & { pixels: number }> = {
  // Phones round the corners themselves.
  icon: { pixels: 1024, tile: 'square' },
  // Android may crop all but a circle of 61% in the middle.
  'adaptive-icon': { pixels: 1024, tile: 'none', scale: 0.68 },
  'notification-icon': { pixels: 96, tile: 'none', scale: 1.3 },
  splash: { pixels: 512, tile: 'rounded' },
  favicon: { pixels: 96, tile: 'rounded', scale: 1.15 },
};

const browser = await chromium.launch(chromiumOptions());
for (const [name, { pixels, ...options }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(logoSvg(options))}`);
  const path = fileURLToPath(new URL(`../packages/mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: options.tile !== 'square' });
}
await browser.close();
