import type { FeatureScreens } from './stack';

export const workScreens: FeatureScreens = {};
