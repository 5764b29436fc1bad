import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';

const PREVIEW_DIRECTORY = join(OUTPUT_DIRECTORY, 'preview');
const SOURCE_HASH_PATH = join(PREVIEW_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHSPECS = ['mobile', 'package-lock.json', ':!*.test.*', ':!*.d.ts'];

const runProgram = promisify(execFile);

async function hashSources(): Promise<string> {
  const { stdout } = await runProgram(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...SOURCE_PATHSPECS],
    { cwd: ROOT_DIRECTORY },
  );
  const paths = stdout.trim().split('\n').sort();
  const hash = createHash('sha256');
  for (const path of paths.map((path) => join(ROOT_DIRECTORY, path)).filter(existsSync)) {
    hash.update(path).update(await readFile(path));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export had the same sources. */
export async function exportPreview(): Promise<void> {
  const sourceHash = await hashSources();
  if (existsSync(SOURCE_HASH_PATH) && (await readFile(SOURCE_HASH_PATH, 'utf8')) === sourceHash) {
    return;
  }
  console.log('Exporting the browser preview...');
  await runProgram(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: join(ROOT_DIRECTORY, 'mobile/dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await writeFile(SOURCE_HASH_PATH, sourceHash);
}

/** Serves the export on a free port until the test run ends, and returns its URL. */
export async function servePreview(): Promise<string> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
