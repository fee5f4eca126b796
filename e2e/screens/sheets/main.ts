// npm run screens -- ROLE [SCREEN…]: a picture of each of the role's screens in every state, for a person to look at.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { Argument, program } from 'commander';
import { serveWebApp } from '../../../server/src/platform/http/web-app';
import { packageFile } from '../../../server/src/platform/package-files';
import { startServer } from '../../../server/src/testing/server';
import { launchOptions } from '../../support/chromium';
import { prepareTours, roles, type Role } from '../stops';
import { saveSideBySide } from './side-by-side';
import { cameraFor } from './states';

program
  .addArgument(new Argument('<role>').choices(roles))
  .argument('[screens...]', 'only these, by their names in stops.ts')
  .option('--size <WxH>', 'the window', '390x844')
  .option('--language <en|tr>', 'the language', 'en')
  .option('--text <scale>', 'the text size: 2 is 200%', '1')
  .option('--out <folder>', 'where the pictures go', 'test-results/screens')
  .parse();
const [role, only] = program.processedArgs as [Role, string[]];
const { size, language, text, out } = program.opts();
const [width, height] = size.split('x').map(Number);

const server = await startServer({ live: true, prepare: (app) => serveWebApp(app.http, packageFile('mobile/dist')) });
const browser = await chromium.launch(launchOptions);
const { user, stops } = (await prepareTours(server))[role];
const newcomers = {
  customer: () => server.customer(),
  applicant: () => server.customer(),
  driver: () => server.driver(),
  partner: () => server.partner({ menu: [] }),
  agent: () => server.agent(),
};
const camera = cameraFor({
  browser,
  url: server.url,
  device: { viewport: { width, height }, language },
  textScale: Number(text),
  users: { user, newcomer: await newcomers[role]() },
});

mkdirSync(out, { recursive: true });
for (const [index, stop] of stops.entries()) {
  if (only.length > 0 && !only.includes(stop.screen)) {
    if (stop.act) await camera.visit(stop);
    continue;
  }
  const file = join(out, `${role}-${index}-${stop.screen}-${size}-${language}-x${text}.png`);
  await saveSideBySide(await camera.everyState(stop), file);
  console.log(file);
}
await browser.close();
await server.close();
process.exit();
