import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPORT_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Exports the dev entry for the browser. E2E_REUSE_EXPORT=1 keeps an existing export. */
export default async function exportApp(): Promise<void> {
  if (process.env.E2E_REUSE_EXPORT === '1' && existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) {
    return;
  }
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_API_URL: '' },
  });
}
