import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface TestServer {
  url: string;
  /** Returns what the server has logged since the previous call. */
  takeLog(): string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function checkHealth(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the API and its worker on a temporary database, which the server drops when it stops. */
export async function startServer(hasDemoData: boolean): Promise<TestServer> {
  const port = await findFreePort();
  const child = spawn('.venv/bin/python', ['-m', 'dev', '--scratch', ...(hasDemoData ? [] : ['--no-seed'])], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port) },
  });
  const exited = once(child, 'exit');
  const logChunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => logChunks.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => logChunks.push(chunk));

  const server: TestServer = {
    url: `http://127.0.0.1:${port}`,
    takeLog: () => Buffer.concat(logChunks.splice(0)).toString(),
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await checkHealth(server.url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await server.stop();
      throw new Error(`The server did not start at ${server.url}:\n${server.takeLog()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return server;
}
