import { expect, fillFields, getButton, openTab, test } from './support';

const ADDRESS = {
  Name: 'Palazzo Verdi',
  'Street and number': 'Via Po 3',
  City: 'Roma',
  Postcode: '00198',
  Province: 'rm',
};

test('a new building opens, and is in the list after going back', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await openTab(page, 'Buildings');
  await expect(page.getByText('No buildings yet')).toBeVisible();

  await getButton(page, 'Add building').click();
  await fillFields(page, ADDRESS);
  await getButton(page, 'Save building').click();

  await expect(page.getByText('00198 Roma (RM)')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Palazzo Verdi.*No DUVRI/ })).toBeVisible();
});

test('a save that fails offline keeps the form, and succeeds after reconnecting', async ({ arrange, openPhone }) => {
  const phone = await openPhone(await arrange.createAdmin());
  const { page } = phone;
  await getButton(page, 'Add building').click();
  await fillFields(page, ADDRESS);
  await phone.goOffline();

  await getButton(page, 'Save building').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await phone.goOnline();
  await expect(page.getByRole('status').filter({ hasText: 'Offline.' })).toBeHidden();
  await getButton(page, 'Save building').click();

  await expect(page.getByText('00198 Roma (RM)')).toBeVisible();
});

test('forli finds Forlì', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  await arrange.createBuilding(admin, { name: 'Palazzo Verdi', city: 'Forlì' });
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await expect(page.getByText('Condominio Aurora')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search buildings' }).fill('forli');

  await expect(page.getByText('Condominio Aurora')).toBeHidden();
  await expect(page.getByRole('button', { name: /Palazzo Verdi.*Forlì/ })).toBeVisible();
});

test('an edited building shows its new name', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await page.getByText('Condominio Aurora').click();

  await getButton(page, 'Edit building').click();
  await fillFields(page, { Name: 'Condominio Alba' });
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Condominio Alba' })).toBeVisible();
});

test('a deleted building leaves the list', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await page.getByText('Condominio Aurora').click();

  await getButton(page, 'Delete building').click();
  await getButton(page, 'Yes, delete').click();

  await expect(page.getByRole('heading', { name: 'No buildings yet' })).toBeVisible();
});

test('scrolling loads the buildings beyond the first page', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  for (let number = 10; number <= 65; number++) {
    await arrange.createBuilding(admin, { name: `Condominio ${number}` });
  }
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await page.getByText('Condominio 10').hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return page.getByText('Condominio 65').isVisible();
      },
      { intervals: [250], timeout: 45_000 },
    )
    .toBe(true);
});
