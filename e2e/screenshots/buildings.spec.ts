import {
  captureScreen,
  captureWhenVisible,
  createPdf,
  expect,
  fillFields,
  getButton,
  getCard,
  LONG_BUILDING_NAME,
  openTab,
  test,
} from '../support';

test('first building', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await openTab(page, 'Buildings');
  await expect(page.getByText('No buildings yet')).toBeVisible();
  await captureScreen(page, 'buildings-empty');

  await getButton(page, 'Add building').click();
  await captureScreen(page, 'building-form');

  await fillFields(page, { Name: 'Condominio Aurora', 'Street and number': 'Via Solferino 18', Postcode: '201' });
  await getButton(page, 'Save building').click();
  await captureScreen(page, 'building-form-errors');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'building-form-discard');
  await getButton(page, 'Keep editing').click();
  await expect(page.getByText('Discard your changes?')).toBeHidden();

  await fillFields(page, { City: 'Milano', Postcode: '20121', Province: 'MI' });
  await getButton(page, 'Save building').click();
  await expect(page.getByText('Jobs at this building will appear here.')).toBeVisible();
  await captureScreen(page, 'building-detail-new');

  await getButton(page, 'Delete building').click();
  await captureScreen(page, 'building-delete');
});

test('building list and detail', async ({ arrange, browser, openPhone }) => {
  const { admin, building } = await arrange.createAcceptedJob();
  await arrange.publishDuvri(admin, building, await createPdf(browser));
  await arrange.createBuilding(admin, { name: 'Palazzo Verdi', street: 'Corso Mazzini 7', city: 'Forlì' });
  await arrange.createBuilding(admin, { name: 'Residenza dei Tigli', street: 'Viale Libertà 114', city: 'Monza' });
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await expect(page.getByText('Palazzo Verdi')).toBeVisible();
  await captureScreen(page, 'buildings-list');

  await page.getByRole('button', { name: 'Without DUVRI' }).click();
  await captureScreen(page, 'buildings-without-duvri');
  await getButton(page, 'Show all').click();

  await page.getByRole('searchbox', { name: 'Search buildings' }).fill('Torino');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'buildings-no-results');
  await getButton(page, 'Clear search').click();

  await page.getByRole('button', { name: /Condominio Aurora.*DUVRI on file/ }).click();
  await expect(page.getByText(/^Approved in/)).toBeVisible();
  await captureScreen(page, 'building-detail');
  await page.getByText('A building with jobs can’t be deleted.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'building-detail-jobs');

  await getButton(page, 'Edit building').click();
  await captureScreen(page, 'building-form-edit');
});

test('building deleted on another device', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const building = await arrange.createBuilding(admin);
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await getCard(page, building.name).click();
  await admin.api.delete(`/buildings/${building.id}`);
  await captureWhenVisible(page, 'This building has been deleted', 'building-detail-deleted');
});

test('building with long names', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin, {
    name: LONG_BUILDING_NAME,
    street: 'Viale dei Caduti della Liberazione e della Resistenza 118/B',
    city: 'San Valentino in Abruzzo Citeriore',
  });
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await expect(page.getByText(LONG_BUILDING_NAME)).toBeVisible();
  await captureScreen(page, 'buildings-long-names');
  await page.getByText(LONG_BUILDING_NAME).click();
  await captureScreen(page, 'building-detail-long-names');
});

test('building list while loading and after an error', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  const phone = await openPhone(admin);
  const { page } = phone;
  await page.route('**/buildings?*', () => undefined);
  await openTab(page, 'Buildings');
  await captureScreen(page, 'buildings-loading');

  await page.route('**/buildings?*', (route) => route.abort());
  await phone.restart();
  await openTab(page, 'Buildings');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'buildings-error');
});
