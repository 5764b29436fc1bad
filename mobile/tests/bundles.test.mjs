import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

const MOBILE_DIRECTORY = join(import.meta.dirname, '..');
const DEMO_MODULE_PATH = join(MOBILE_DIRECTORY, '../backend/dev/demo.py');
const DEVELOPMENT_PATH_PATTERN = /mobile\/(dev|jest|src\/testing)\/|react-native-web/;

const outputDirectory = mkdtempSync(join(tmpdir(), 'topsheet-bundles-'));

function readBundleFile(platform, extension) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return readFileSync(join(directory, fileName), 'utf8');
}

function readModulePaths(platform) {
  return JSON.parse(readBundleFile(platform, '.map')).sources;
}

function readDemoPassword() {
  return readFileSync(DEMO_MODULE_PATH, 'utf8').match(/^DEMO_PASSWORD = "(.+)"$/m)[1];
}

before(() => {
  const platformFlags = ['--platform', 'ios', '--platform', 'android'];
  const formatFlags = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformFlags, ...formatFlags], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} production bundle`, () => {
    it('holds the production entry', () => {
      assert.ok(readModulePaths(platform).some((path) => path.endsWith('mobile/index.ts')));
    });

    it('holds no development or test module', () => {
      const paths = readModulePaths(platform).filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
      assert.deepEqual(paths, []);
    });

    it('holds no test login', () => {
      assert.equal(readBundleFile(platform, '.js').includes(readDemoPassword()), false);
    });
  });
}
