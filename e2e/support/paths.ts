import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds the web export and failure artifacts. Concurrent runs each need their own E2E_OUTPUT_DIRECTORY. */
export const OUTPUT_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results');

export const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'web');
