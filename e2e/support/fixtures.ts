import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import fs from 'node:fs/promises';

import { type Backend, startBackend } from '../../dev/stack/backend';
import { createFakeModelClient, type FakeModelClient } from '../../dev/stack/fakeModelClient';
import { startWebServer, type WebServer } from '../../dev/stack/webServer';

const STARTUP_TIMEOUT_MS = 180_000;

interface BackendWorkerFixtures {
  /** Everything that the backend's processes have printed during the current test. */
  serverLog: string[];
  workerBackend: Backend;
}

interface BackendFixtures {
  /** The real API and the stand-ins. Servers that a test kills are started again for the next. */
  backend: Backend;
  fakeModel: FakeModelClient;
}

interface AppFixtures {
  /** Uncaught errors, which fail the test. A test that expects one removes it from the array. */
  pageErrors: Error[];
  /** Opens a blank page with its own storage: a second phone, or a fresh install. */
  createDevicePage(options?: BrowserContextOptions): Promise<Page>;
}

/** For tests that need the backend and no browser. */
export const apiTest = baseTest.extend<BackendFixtures, BackendWorkerFixtures>({
  serverLog: [({}, use) => use([]), { scope: 'worker' }],

  workerBackend: [
    async ({ serverLog }, use) => {
      const backend = await startBackend({
        onLine: (processName, line) => serverLog.push(`[${processName}] ${line}`),
      });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],

  backend: [
    async ({ workerBackend, serverLog }, use, testInfo) => {
      const { api, fakeModel, smtpSink } = workerBackend;
      await Promise.all([api.start(), fakeModel.start(), smtpSink.start()]);
      await createFakeModelClient(workerBackend.fakeModelUrl).resetState();
      serverLog.length = 0;
      await use(workerBackend);
      if (testInfo.status !== testInfo.expectedStatus) {
        const path = testInfo.outputPath('server.log');
        await fs.writeFile(path, serverLog.join('\n'));
        await testInfo.attach('server.log', { path });
      }
    },
    { auto: true },
  ],

  fakeModel: ({ backend }, use) => use(createFakeModelClient(backend.fakeModelUrl)),
});

/** For tests that drive the app in the browser. */
export const test = apiTest.extend<AppFixtures, { webServer: WebServer }>({
  webServer: [
    async ({ workerBackend }, use) => {
      const webServer = await startWebServer(workerBackend.apiUrl);
      await use(webServer);
      await webServer.stop();
    },
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],

  baseURL: ({ webServer }, use) => use(webServer.url),

  pageErrors: async ({}, use) => {
    const pageErrors: Error[] = [];
    await use(pageErrors);
    expect(
      pageErrors.map((error) => error.stack ?? error.message),
      'uncaught errors in the page',
    ).toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    await use(context.on('weberror', (webError) => pageErrors.push(webError.error())));
  },

  createDevicePage: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      const page = await context.newPage();
      pages.push(page.on('pageerror', (error) => pageErrors.push(error)));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
