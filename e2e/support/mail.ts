import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './paths';

/** Waits for the dev mailer to log a mail to `email`, and returns the reset code in it. */
export async function waitForResetCode(email: string): Promise<string> {
  const findCode = () => {
    const log = readFileSync(join(OUTPUT_DIRECTORY, 'worker.log'), 'utf8');
    return log.split(`Mail to ${email}:`)[1]?.match(/^\s*(\d{8})\s*$/m)?.[1] ?? '';
  };
  await expect.poll(findCode).not.toBe('');
  return findCode();
}
