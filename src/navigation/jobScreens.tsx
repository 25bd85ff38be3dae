import type { FeatureScreens } from './stack';

export const jobScreens: FeatureScreens = {};
