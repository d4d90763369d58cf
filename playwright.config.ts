import { defineConfig } from '@playwright/test';
import { APP_PORT, APP_URL } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Sound plays in real time, and drops out if the browsers starve each other.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  webServer: { command: `sirv dist --quiet --host localhost --port ${APP_PORT}`, url: APP_URL },
});
