import type { FeatureScreens } from './stack';

export const siteScreens: FeatureScreens = {};
