import { expect, getButton, getNotification, openTab, test, waitUntilCached } from './support';

test('a push message shows a banner that opens the job', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const { page, signInForPush } = await openPhone();
  await signInForPush(supplier.email);
  await openTab(page, 'Profile');

  await arrange.createOfferedJob({ admin, supplier });
  await getNotification(page)
    .getByRole('button', { name: /Aurora/ })
    .click();

  await expect(getButton(page, 'Accept job')).toBeVisible();
});

test('a push message sent while offline shows its banner on reconnection', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const offlinePhone = await openPhone();
  await offlinePhone.signInForPush(supplier.email);
  const onlinePhone = await openPhone();
  await onlinePhone.signInForPush(supplier.email);
  await offlinePhone.goOffline();
  await arrange.createOfferedJob({ admin, supplier });
  // The worker sends to both phones in one batch, so this banner proves that it has sent the message.
  await expect(getNotification(onlinePhone.page)).toBeVisible();

  await offlinePhone.goOnline();

  await expect(getNotification(offlinePhone.page)).toContainText('Urgent job: Plumbing');
});

test('a dropped socket reconnects and refetches what it missed', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const phone = await openPhone(admin);
  const { page } = phone;
  let isSocketRefused = true;
  await page.routeWebSocket('**/events', (socket) => (isSocketRefused ? socket.close() : socket.connectToServer()));
  await phone.restart();
  await openTab(page, 'Buildings');
  await expect(page.getByText('No buildings yet')).toBeVisible();

  await arrange.createBuilding(admin);
  isSocketRefused = false;

  await expect(page.getByText('Condominio Aurora')).toBeVisible({ timeout: 45_000 });
});

test('changes made while offline appear on reconnection', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const phone = await openPhone(admin);
  await openTab(phone.page, 'Buildings');
  await expect(phone.page.getByText('No buildings yet')).toBeVisible();
  await phone.goOffline();
  await arrange.createBuilding(admin);

  await phone.goOnline();

  await expect(phone.page.getByText('Condominio Aurora')).toBeVisible();
});

test('one live event refetches only what it changed', async ({ arrange, openPhone }) => {
  const { admin } = await arrange.createOfferedJob();
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await openTab(page, 'Buildings');
  // Once this building is listed, the socket is connected and the refetch that follows `ready` has been sent.
  await arrange.createBuilding(admin, { name: 'Casa Navigli' });
  await expect(page.getByText('Casa Navigli')).toBeVisible();
  const requestedPaths = new Set();
  page.on('request', (request) => requestedPaths.add(new URL(request.url()).pathname));

  await arrange.createBuilding(admin, { name: 'Palazzo Verdi' });

  await expect(page.getByText('Palazzo Verdi')).toBeVisible();
  await expect(page.getByRole('button', { name: 'All buildings: 3' })).toBeVisible();
  requestedPaths.delete('/health');
  expect(requestedPaths).toEqual(new Set(['/buildings', '/buildings/counts']));
});

test('a cached Jobs tab renders while the server is stalled', async ({ arrange, openPhone }) => {
  const { admin } = await arrange.createOfferedJob();
  const phone = await openPhone(admin);
  const { page } = phone;
  await waitUntilCached(page, 'Condominio Aurora');
  await page.route(/\/(jobs|me)\b/, () => undefined);

  await phone.restart();

  await expect(page.getByText('Condominio Aurora')).toBeVisible();
});
