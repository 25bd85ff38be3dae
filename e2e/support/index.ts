export { expect } from '@playwright/test';

export { DAMAGE, WITHOUT_NOTIFICATIONS, type Account, type Arranger, type JobScene } from './arrange';
export * from './controls';
export { test } from './fixtures';
export * from './longNames';
export * from './network';
export type { Phone } from './phone';
export { chooseFiles, createPdf, createPhoto } from './sampleFiles';
export * from './screenshots';
