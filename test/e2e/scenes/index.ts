import { checkScenarios } from './checks';
import { contentScenarios } from './content';
import { contentStateScenarios } from './contentStates';
import { homeScenarios } from './home';
import { reportFormScenarios } from './reportForms';
import { reportHistoryScenarios } from './reportHistory';
import type { Scenarios } from './sceneDriver';
import { serviceScenarios } from './services';
import { unitScenarios } from './units';

/** The catalogue of screens and states, for `appearance.spec.ts` and `npm run screenshots`. */
export const scenarios: Scenarios = {
  ...homeScenarios,
  ...checkScenarios,
  ...reportFormScenarios,
  ...reportHistoryScenarios,
  ...contentScenarios,
  ...contentStateScenarios,
  ...unitScenarios,
  ...serviceScenarios,
};
