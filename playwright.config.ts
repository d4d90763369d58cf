import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { APP_PORT, APP_URL } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Sound plays in real time, and drops out if the browsers starve each other. Two let the three-minute test overlap the rest.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  webServer: { command: `sirv dist --quiet --host localhost --port ${APP_PORT}`, url: APP_URL },
});
