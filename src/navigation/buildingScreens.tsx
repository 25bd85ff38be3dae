import type { FeatureScreens } from './stack';

export const buildingScreens: FeatureScreens = {};
