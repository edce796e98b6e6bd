import * as features from './features';
import type { FeatureRoutes } from './types';

function mergeSection<Section extends keyof FeatureRoutes>(
  section: Section,
): Required<FeatureRoutes>[Section] {
  return Object.assign({}, ...Object.values(features).map((feature) => feature[section]));
}

/** The routes of all features. */
export const registry: Required<FeatureRoutes> = {
  screens: mergeSection('screens'),
  publicScreens: mergeSection('publicScreens'),
  signedOutScreens: mergeSection('signedOutScreens'),
  tabs: mergeSection('tabs'),
  links: mergeSection('links'),
  notifications: mergeSection('notifications'),
};
