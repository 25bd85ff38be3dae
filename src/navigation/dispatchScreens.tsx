import type { FeatureScreens } from './stack';

export const dispatchScreens: FeatureScreens = {};
