import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** `CHROMIUM`, or the one on the PATH. With neither, Playwright uses its own download. */
function chromiumPath() {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  return process.env.CHROMIUM ?? onPath.find((file) => existsSync(file));
}

/** Maps draw in software on a machine with no graphics card, and compositing the page that way too would cost far more. */
export const launchOptions = {
  executablePath: chromiumPath(),
  args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
};
