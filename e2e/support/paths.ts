import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = join(ROOT_DIRECTORY, 'backend');
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'e2e/output');
export const SCREENSHOT_DIRECTORY = join(OUTPUT_DIRECTORY, 'screenshots');
