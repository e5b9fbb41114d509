/** Exports the Android and iOS bundles, prints their sizes, and fails when one holds anything from dev/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import logins from '../server/logins.json';

const OUTPUT_DIRECTORY = path.resolve('.local/bundles');
const PLATFORMS = ['android', 'ios'];

// Hermes' compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, ...bytecodeOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { cwd: 'apps/mobile', stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = path.join(directory, String(readdirSync(directory).find((name) => !name.endsWith('.map'))));
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const developmentSources = sources.filter((source) => /(^|\/)dev\/(app|fake-server|server)\//.test(source));
  if (developmentSources.length > 0 || logins.some(({ password }) => bundle.includes(password))) {
    throw new Error(
      `the ${platform} bundle holds a test login or development code: [${developmentSources.join(', ')}]`,
    );
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB from ${sources.length} modules, none from dev/`);
}
