/** `npm run dev`: prepares the database, then runs the server, the workers, Metro and the browser preview. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const SERVER = 'dev/scripts/server';

/** Returns the address at which a phone on the same network reaches this computer. */
function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((interfaces) => interfaces ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}
mkdirSync('.local', { recursive: true });

const preparation = spawnSync(SERVER, ['python', 'manage.py', 'prepare_database', '--demo'], { stdio: 'inherit' });
if (preparation.status !== 0) {
  process.exit(1);
}

const localApiUrl = `http://localhost:${API_PORT}`;
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findNetworkAddress()}:${API_PORT}`;
const expoEnvironment = { EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              ${localApiUrl}/api/v1 (from a phone: ${phoneApiUrl})
  Metro            port ${METRO_PORT}, for a development build on a phone
  Test logins      in the preview's panel, and in dev/server/logins.json
`);

const { result } = concurrently(
  [
    { name: 'api', command: `${SERVER} daphne --bind 0.0.0.0 --port ${API_PORT} config.asgi:application` },
    { name: 'worker', command: `${SERVER} celery --quiet --app config worker --concurrency 1` },
    { name: 'beat', command: `${SERVER} celery --quiet --app config beat --schedule ../.local/celerybeat-schedule` },
    {
      name: 'metro',
      command: `npx expo start --dev-client --port ${METRO_PORT}`,
      cwd: 'apps/mobile',
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      command: `npx expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'dev/app',
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: localApiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
