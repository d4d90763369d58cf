import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { APP_PORT, APP_URL } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The tests mostly wait for sound, which drops out if there are more browsers than cores.
  // At least two, so that the three-minute test overlaps the rest.
  workers: Math.max(2, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  webServer: { command: `sirv dist --quiet --host localhost --port ${APP_PORT}`, url: APP_URL },
});
