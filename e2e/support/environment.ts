import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const environmentFile = path.join(REPOSITORY_ROOT, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const API_PORT = PREVIEW_PORT + 1;
export const REAL_MATCHER_API_PORT = PREVIEW_PORT + 2;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const REAL_MATCHER_API_URL = `http://127.0.0.1:${REAL_MATCHER_API_PORT}`;

export const SERVER_SCRIPT = path.join(REPOSITORY_ROOT, 'dev/scripts/server');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.local/e2e');
/** The server writes each delivered mail to a file here. */
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail');

export const SERVER_ENVIRONMENT = {
  DATABASE_SUFFIX: '_e2e',
  MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
  EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`,
  FACE_MATCHER: 'dev.server.face_matcher.FakeFaceMatcher',
};

export function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
}
