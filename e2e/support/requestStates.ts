import type { Page } from '@playwright/test';

import { getRunState } from './runState';

/** A method and an API path, where `*` matches one path segment: `PATCH /rooms/*`. */
export type RequestPattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

async function interceptRequests(
  page: Page,
  pattern: RequestPattern,
  handle: Parameters<Page['route']>[1],
): Promise<void> {
  const [method, path = ''] = pattern.split(' ');
  const urlPattern = new RegExp(`^${getRunState().apiUrl}${path.replaceAll('*', '[^/]+')}(\\?|$)`);
  await page.route(urlPattern, (route, request) =>
    request.method() === method ? handle(route, request) : route.fallback(),
  );
}

/** Leaves matching requests unanswered, for loading and saving states. The result releases them. */
export async function holdRequests(page: Page, pattern: RequestPattern): Promise<() => void> {
  let releaseRequests!: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, pattern, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Answers matching requests with an API error. The result lets later requests through again. */
export async function failRequests(
  page: Page,
  pattern: RequestPattern,
  { status = 503, errorCode = 'service_unavailable' } = {},
): Promise<() => void> {
  let isFailing = true;
  const json = { errorCode, message: 'The test failed this request.', details: {} };
  // Without X-Server-Time the app takes a response for a proxy's, and counts it as offline.
  const getHeaders = () => ({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'X-Server-Time',
    'X-Server-Time': new Date().toISOString(),
  });
  await interceptRequests(page, pattern, (route) =>
    isFailing ? route.fulfill({ status, json, headers: getHeaders() }) : route.fallback(),
  );
  return () => {
    isFailing = false;
  };
}
