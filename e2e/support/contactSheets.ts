import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import sharp from 'sharp';

import { OUTPUT_DIRECTORY, SCREENSHOT_DIRECTORY } from './paths';

const SHEET_DIRECTORY = join(OUTPUT_DIRECTORY, 'contact-sheets');
const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;
const CAPTION_HEIGHT = 28;
const BACKGROUND = '#8A949C';

async function renderCell(screenshotPath: string): Promise<Buffer> {
  const caption = { text: basename(screenshotPath, '.png'), dpi: 100, rgba: true };
  return sharp(screenshotPath)
    .resize({ width: 390, height: 844, fit: 'contain', position: 'top', background: BACKGROUND })
    .extend({ top: CAPTION_HEIGHT, background: BACKGROUND })
    .composite([{ input: { text: caption }, top: 8, left: 4 }])
    .toBuffer();
}

async function renderSheet(screenshotPaths: string[], sheetPath: string): Promise<void> {
  const cells = await Promise.all(screenshotPaths.map(renderCell));
  const layout = { across: Math.min(COLUMN_COUNT, cells.length), shim: 8, background: BACKGROUND };
  await (cells.length > 1 ? sharp(cells, { join: layout }) : sharp(cells[0])).toFile(sheetPath);
  console.log(`Contact sheet: ${sheetPath}`);
}

function isStale(sheetPath: string, screenshotPaths: string[]): boolean {
  const sheetTime = statSync(sheetPath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return screenshotPaths.some((path) => statSync(path).mtimeMs > sheetTime);
}

/** Joins the screenshots of each area and variant into numbered contact sheets. */
export default async function buildContactSheets(): Promise<void> {
  mkdirSync(SHEET_DIRECTORY, { recursive: true });
  const groupNames = existsSync(SCREENSHOT_DIRECTORY) ? readdirSync(SCREENSHOT_DIRECTORY) : [];
  for (const groupName of groupNames) {
    const directory = join(SCREENSHOT_DIRECTORY, groupName);
    const remainingPaths = readdirSync(directory).map((name) => join(directory, name));
    for (let sheetNumber = 1; remainingPaths.length > 0; sheetNumber += 1) {
      const screenshotPaths = remainingPaths.splice(0, SCREENSHOTS_PER_SHEET);
      const sheetPath = join(SHEET_DIRECTORY, `${groupName}-${sheetNumber}.png`);
      if (isStale(sheetPath, screenshotPaths)) {
        await renderSheet(screenshotPaths, sheetPath);
      }
    }
  }
}
