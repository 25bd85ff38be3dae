// Starts the development server, then Expo with the dev entry. When either exits, the other is stopped.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK_HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 200;

const host = process.env.HOST ?? LOOPBACK_HOST;
const apiUrl = `http://${host}:${process.env.PORT ?? 8000}`;
const children = [];
let isStopping = false;

function stopChildren() {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on('exit', (exitCode) => {
    if (!isStopping) {
      process.exitCode = exitCode ?? 1;
      stopChildren();
    }
  });
}

function checkHealth() {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild('scripts/server-python', ['-m', 'dev'], { stdio: ['ignore', 'inherit', 'inherit'] });
while (!isStopping && !(await checkHealth())) {
  await sleep(POLL_INTERVAL_MS);
}

if (!isStopping) {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  startChild('expo', ['start', 'dev', '--go', hostOption, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_DEV_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}
