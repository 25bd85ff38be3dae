import { expect, type Locator, type Page } from '@playwright/test';

import type { Building } from '../../src/types/api';
import { DAMAGE, type Account, type Arranger } from './arrange';
import { getButton } from './controls';

export interface Studio {
  admin: Account;
  building: Building;
  /** Three plumbers without history, who therefore rank in this order. */
  ferri: Account;
  gallo: Account;
  russo: Account;
}

/** Creates an administrator with two buildings, three plumbers and an electrician. */
export async function createStudio(arrange: Arranger, notificationsEnabled = true): Promise<Studio> {
  const admin = await arrange.createAdmin({ notificationsEnabled });
  const createSupplier = (displayName: string, company: string, trade = 'Plumbing'): Promise<Account> =>
    arrange.createSupplier(admin, { displayName, company, trade, notificationsEnabled });
  await createSupplier('Alberto Riva', 'Elettrica Riva', 'Electrical');
  await arrange.createBuilding(admin, { name: 'Palazzo Saffi', street: 'Corso Diaz 7', city: 'Forlì', province: 'FC' });
  return {
    admin,
    building: await arrange.createBuilding(admin),
    ferri: await createSupplier('Marco Ferri', 'Idraulica Ferri'),
    gallo: await createSupplier('Sara Gallo', 'Termoidraulica Gallo'),
    russo: await createSupplier('Vito Russo', 'Tubi Russo'),
  };
}

export function getDamageField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'What is damaged?' });
}

/** From the Jobs tab, completes a plumbing job at one of several buildings, without sending it. */
export async function fillJob(page: Page, buildingName = 'Condominio Aurora'): Promise<void> {
  await getButton(page, 'New job').first().click();
  await page.getByRole('radio', { name: buildingName }).click();
  await page.getByRole('radio', { name: 'Plumbing', exact: true }).click();
  await getDamageField(page).fill(DAMAGE);
  await expect(getButton(page, /^Send to /)).toBeVisible();
}

export async function addBackups(page: Page, companies: string[]): Promise<void> {
  await getButton(page, 'Notes and backup suppliers').click();
  await getButton(page, 'Add backup suppliers').click();
  for (const name of companies) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Lets the next `POST /jobs` reach the server, and drops its response. */
export async function dropNextJobResponse(page: Page): Promise<void> {
  await page.route(
    '**/jobs',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
