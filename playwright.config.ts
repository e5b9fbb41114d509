import { defineConfig } from '@playwright/test';

import * as environment from './e2e/support/environment';

const { API_PORT, API_URL, OUTPUT_DIRECTORY, PREVIEW_PORT, PREVIEW_URL, SERVER_ENVIRONMENT, SERVER_SCRIPT } =
  environment;

const needsDemoData = process.argv.some((argument) => argument.endsWith('screenshots'));
const prepareDatabase = `python manage.py prepare_database --reset ${needsDemoData ? '--demo' : ''}`;
const startWorker = 'celery --quiet --app config worker --pool solo';
const startApi = `daphne --verbosity 0 --port ${API_PORT} config.asgi:application`;

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Not the test organisations' timezone, so that a date taken from the phone's clock shows up as a failure.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: environment.findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmarks', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
  webServer: [
    {
      command: `${SERVER_SCRIPT} sh -c '${prepareDatabase} && { ${startWorker} & exec ${startApi}; }'`,
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/api/v1/health`,
      timeout: 300_000,
    },
    { command: `npx sirv dev/app/dist --single --quiet --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
});
