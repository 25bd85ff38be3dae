import { execSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';

import { createApiClient } from './api';
import { Arranger } from './arrange';
import { createFakeCamera, type FakeCamera } from './camera';
import { launchPhone, type Phone, type PhoneOptions } from './phone';
import { startServer, type TestServer } from './server';

interface OpenPhoneOptions extends Pick<BrowserContextOptions, 'viewport' | 'locale' | 'timezoneId'> {
  isCameraAllowed?: boolean;
}

export interface TestClock {
  getNow(): Promise<Date>;
  /** Moves the server, its worker and every open phone forward. The offset stays for later tests in this worker. */
  advance(seconds: number): Promise<void>;
}

interface TestFixtures extends PhoneOptions {
  arrange: Arranger;
  camera: FakeCamera;
  clock: TestClock;
  phoneContexts: BrowserContext[];
  /** Opens the app in a new context: signed in as `account`, or on the Sign-in screen without one. */
  openPhone: (account?: { email: string } | null, options?: OpenPhoneOptions) => Promise<Phone>;
  readMail: (address: string) => Promise<{ subject: string; text: string }[]>;
  saveServerLog: void;
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file to run it against the demo accounts. */
  hasDemoData: boolean;
  server: TestServer;
  workerCamera: FakeCamera;
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || true', { encoding: 'utf8' }).trim();
  if (!executablePath) {
    throw new Error('Chromium was not found: put chromium on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  hasDemoData: [false, { option: true, scope: 'worker' }],

  server: [
    async ({ hasDemoData }, provide) => {
      const server = await startServer(hasDemoData);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  workerCamera: [
    async ({}, provide) => {
      const camera = await createFakeCamera();
      await provide(camera);
      await camera.dispose();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ workerCamera }, provide) =>
      provide({
        executablePath: findChromium(),
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${workerCamera.videoPath}`],
      }),
    { scope: 'worker' },
  ],

  saveServerLog: [
    async ({ server }, provide, testInfo) => {
      await provide();
      const log = server.takeLog();
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), log);
      }
    },
    { auto: true },
  ],

  camera: async ({ workerCamera }, provide) => {
    await provide(workerCamera);
    await workerCamera.clear();
  },

  arrange: ({ server }, provide) => provide(new Arranger(server.url)),

  readMail: ({ server }, provide) =>
    provide((address) => createApiClient(server.url).get(`/dev/mail?to=${encodeURIComponent(address)}`)),

  phoneContexts: async ({}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  clock: async ({ server, phoneContexts }, provide) => {
    async function advanceServer(seconds: number): Promise<Date> {
      const { now } = await createApiClient(server.url).post<{ now: string }>('/dev/clock', { seconds });
      return new Date(now);
    }

    await provide({
      getNow: () => advanceServer(0),
      async advance(seconds) {
        await advanceServer(seconds);
        await Promise.all(phoneContexts.map((context) => context.clock.fastForward(seconds * 1000)));
      },
    });
  },

  openPhone: async ({ browser, server, clock, phoneContexts, safeAreaInsets }, provide) => {
    const uncaughtErrors: string[] = [];

    await provide(async (account, { isCameraAllowed = true, ...contextOptions } = {}) => {
      // On a busy machine a sliding sheet can move between press and release, which loses the tap.
      const context = await browser.newContext({ ...contextOptions, reducedMotion: 'reduce' });
      phoneContexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      // Granting a list denies every permission that is not in it.
      await context.grantPermissions(isCameraAllowed ? ['local-network-access', 'camera'] : ['local-network-access']);
      await context.clock.install({ time: await clock.getNow() });

      const phone = await launchPhone(context, server.url, { safeAreaInsets });
      await phone.restart();
      if (account) {
        await phone.signIn(account.email);
      }
      return phone;
    });

    expect(uncaughtErrors, 'Uncaught errors in the app').toEqual([]);
  },
});
