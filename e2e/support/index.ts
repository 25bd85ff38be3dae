export { expect } from '@playwright/test';

export type { Account, Arranger, JobScene } from './arrange';
export { test } from './fixtures';
export type { Phone } from './phone';
export { chooseFiles, createPdf, createPhoto } from './sampleFiles';
export { captureScreen } from './screenshots';
