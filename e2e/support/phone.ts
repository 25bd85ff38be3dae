import path from 'node:path';

import { expect, type BrowserContext, type Page, type WebSocketRoute } from '@playwright/test';

import { EXPORT_DIRECTORY } from './paths';

const EXPORTED_PATH = /^\/($|_expo\/|assets\/|favicon\.ico$|zxing_reader\.wasm$)/;

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

export interface Phone {
  page: Page;
  /** Signs in through the account chooser. The Sign-in screen must be showing. */
  signIn(email: string): Promise<void>;
  /** Signs in, and waits until a push message can arrive: the token is registered and the socket is ready. */
  signInForPush(email: string): Promise<void>;
  /** Fails every request and closes every socket until `goOnline`. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Reloads the app, keeping its storage and files. It works offline too. */
  restart(): Promise<void>;
}

/** Serves the export from disk at the server's origin: like an installed app, it loads without a network. */
async function installApp(context: BrowserContext, serverUrl: string): Promise<void> {
  await context.route(
    (url) => url.origin === serverUrl && EXPORTED_PATH.test(url.pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const relativePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(EXPORT_DIRECTORY, relativePath) });
    },
  );
}

export async function launchPhone(
  context: BrowserContext,
  serverUrl: string,
  { safeAreaInsets }: PhoneOptions,
): Promise<Phone> {
  await installApp(context, serverUrl);

  // Chromium's offline emulation leaves open sockets connected, so they are routed and closed here.
  let isOffline = false;
  let hasReceivedEvent = false;
  const sockets: WebSocketRoute[] = [];
  await context.routeWebSocket('**/events', async (socket) => {
    if (isOffline) {
      await socket.close();
    } else {
      const serverSocket = socket.connectToServer();
      serverSocket.onMessage((message) => {
        hasReceivedEvent = true;
        socket.send(message);
      });
      sockets.push(socket, serverSocket);
    }
  });

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

  async function signIn(email: string): Promise<void> {
    const signInButton = page.getByRole('button', { name: 'Continue with Google' });
    await signInButton.click();
    const emailField = page.getByRole('textbox', { name: 'Another e-mail address' });
    await emailField.fill(email);
    await emailField.press('Enter');
    await expect(emailField).toBeHidden();
    await expect(signInButton).toBeHidden();
  }

  return {
    page,
    signIn,

    async signInForPush(email) {
      hasReceivedEvent = false;
      await Promise.all([page.waitForResponse('**/me/push-token'), signIn(email)]);
      await expect.poll(() => hasReceivedEvent).toBe(true);
    },

    async goOffline() {
      isOffline = true;
      await context.setOffline(true);
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },

    async goOnline() {
      isOffline = false;
      await context.setOffline(false);
      await page.evaluate(() => window.dispatchEvent(new Event('online')));
    },

    async restart() {
      await page.goto(serverUrl);
      if (isOffline) {
        // A navigation resets navigator.onLine to true, although requests still fail.
        await page.evaluate(() => window.dispatchEvent(new Event('offline')));
      }
    },
  };
}
