import { basename, join } from 'node:path';

import { test as baseTest } from './fixtures';
import { SCREENSHOT_DIRECTORY } from './paths';

export { expect } from './fixtures';

/** Layout passes and transitions that script drives end within this time. */
const SETTLE_TIME_MS = 500;

interface ScreenshotFixtures {
  /** Saves `phone` as `<area>-<variant>/<name>.png`. A larger `height` shows more of a list. */
  capture: (name: string, options?: { height?: number }) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  capture: async ({ phone: { page } }, use, { file, project }) => {
    const directory = join(SCREENSHOT_DIRECTORY, `${basename(file, '.ts')}-${project.name}`);
    await use(async (name, { height } = {}) => {
      const viewport = page.viewportSize()!;
      await page.setViewportSize({ ...viewport, height: height ?? viewport.height });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: join(directory, `${name}.png`), animations: 'disabled' });
      await page.setViewportSize(viewport);
    });
  },
});
