import type { Locator, Page } from '@playwright/test';

import { getCard } from './controls';

/** The card in a Jobs tab that opens the job at `buildingName`. */
export function getJobCard(page: Page, buildingName = 'Condominio Aurora'): Locator {
  return getCard(page, buildingName);
}
