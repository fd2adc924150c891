import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromiumPath,
  getDatabaseUrl,
} from './e2e/support/environment';
import type { Fixtures } from './e2e/support/fixtures';

const runDirectory = path.join(tmpdir(), `lullaleaf-e2e-${APP_PORT}`);
const serverBinary = path.join(runDirectory, 'dev-server');
const buildDirectory = `dist/${APP_PORT}`;

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig<Pick<Fixtures, 'fontScale'>>({
  outputDir: `test-results/${APP_PORT}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'checks', testDir: 'e2e/checks' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 600_000, workers: 1 },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screens-${viewport.width}`,
      testDir: 'e2e/screens',
      use: { viewport, deviceScaleFactor: 2 },
    })),
    { name: 'screens-large-text', testDir: 'e2e/screens', use: { fontScale: 2 } },
  ],
  webServer: [
    {
      command: `go -C server build -o "${serverBinary}" ./dev && "${serverBinary}" -demo=false`,
      url: `${API_URL}/health`,
      env: {
        HTTP_ADDRESS: `127.0.0.1:${API_PORT}`,
        DATABASE_URL: getDatabaseUrl(),
        MEDIA_DIRECTORY: path.join(runDirectory, 'media'),
      },
      timeout: 600_000,
    },
    {
      command: `expo export --platform web --output-dir ${buildDirectory} dev && sirv dev/${buildDirectory} --single --quiet --port ${APP_PORT}`,
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
