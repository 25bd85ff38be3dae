import type { FeatureScreens } from './stack';

export const supplierScreens: FeatureScreens = {};
