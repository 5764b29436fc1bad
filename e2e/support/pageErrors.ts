import type { Page } from '@playwright/test';

import { getRunState } from './runState';

/** Appends to `errors` each uncaught exception and each request to a third party. */
export function collectPageErrors(page: Page, errors: string[]): void {
  const { apiUrl, previewUrl } = getRunState();
  // data: and blob: URLs have an empty host.
  const allowedHosts = ['', new URL(apiUrl).host, new URL(previewUrl).host];
  const checkHost = (connection: { url(): string }) => {
    if (!allowedHosts.includes(new URL(connection.url()).host)) {
      errors.push(`Request to another host: ${connection.url()}`);
    }
  };
  page.on('request', checkHost);
  page.on('websocket', checkHost);
  page.on('pageerror', (error) => errors.push(`Uncaught exception: ${error.stack ?? error}`));
}
