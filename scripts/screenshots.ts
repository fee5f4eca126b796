// Redraws the README's picture by ordering in the demo: npm run build && npx tsx scripts/screenshots.ts
import { mkdirSync, rmSync } from 'node:fs';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { newPhone } from '../e2e/support/browser';
import { launchOptions } from '../e2e/support/chromium';
import { scratchFolder, startMoto } from '../e2e/support/moto';

const [WIDTH, HEIGHT, GAP] = [585, 1266, 36];
const corners = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="44"/></svg>`,
);

const data = scratchFolder();
const demo = await startMoto(['demo', '--port', '0', '--data', data]);
const browser = await chromium.launch(launchOptions);
const page = await newPhone(browser, demo.url, { deviceScaleFactor: 1.5 });
page.setDefaultTimeout(180_000);

const shots: Buffer[] = [];
async function shoot(settleMs = 3000): Promise<void> {
  await page.waitForTimeout(settleMs);
  const rounded = { input: corners, blend: 'dest-in' } as const;
  shots.push(
    await sharp(await page.screenshot())
      .composite([rounded])
      .png()
      .toBuffer(),
  );
}
const tap = (name: RegExp): Promise<void> => page.getByRole('button', { name }).first().click();

await page.goto('');
await shoot();
await tap(/Customer/);
await shoot(5000);
await page.getByText('Közde Dürüm Evi').first().click();
for (let count = 0; count < 2; count++) await tap(/^Add Tavuk Dürüm/);
await shoot();
await tap(/View basket/);
await shoot();
await tap(/Place order/);
await page
  .getByText(/is on the way/)
  .locator('visible=true')
  .waitFor();
await shoot(12_000);
await browser.close();
await demo.stop();
rmSync(data, { recursive: true });

mkdirSync('docs/images', { recursive: true });
const sheet = {
  width: shots.length * (WIDTH + GAP) + GAP,
  height: HEIGHT + 2 * GAP,
  channels: 3,
  background: '#E9EBEF',
} as const;
await sharp({ create: sheet })
  .composite(shots.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
  .webp({ quality: 82 })
  .toFile('docs/images/ordering.webp');
