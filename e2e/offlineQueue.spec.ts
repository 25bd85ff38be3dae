import { createPhoto, expect, getButton, getHeading, getVisibleText, openTab, test, waitUntilCached } from './support';
import { signOut } from './support/accounts';
import { getJobCard } from './support/jobs';
import {
  addLine,
  COPPER_ELBOWS,
  createSilentScene,
  expectLoadedPhotos,
  leaveSection,
  listUpdates,
  openSection,
  postUpdate,
} from './support/work';

const NOTE = 'The leak is stopped.';
const SENT_UPDATE = { note: NOTE, attachments: [{ kind: 'photo' }, { kind: 'photo' }] };

async function queuePhotosOffline(phone, browser) {
  await openSection(phone.page, 'Updates');
  await expect(getHeading(phone.page, 'No updates')).toBeVisible();
  await phone.goOffline();
  await postUpdate(phone.page, NOTE, [await createPhoto(browser, 0), await createPhoto(browser, 1)]);
}

test('queued photos survive a restart', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const phone = await openPhone(scene.supplier);
  await queuePhotosOffline(phone, browser);
  await waitUntilCached(phone.page, `["updates","${scene.job.id}"]`);

  await phone.restart();
  await expect(getVisibleText(phone.page, '1 pending')).toBeVisible();
  await openSection(phone.page, 'Updates');
  await expectLoadedPhotos(phone.page, 2);

  await phone.goOnline();
  await expect.poll(() => listUpdates(scene)).toMatchObject([SENT_UPDATE]);
});

test('queued photos survive a forced sign-out', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const phone = await openPhone(scene.supplier);
  const request = phone.page.waitForRequest('**/me');
  await phone.restart();
  const { authorization } = (await request).headers();
  await queuePhotosOffline(phone, browser);
  await fetch(new URL('/auth/sign-out', phone.page.url()), { method: 'POST', headers: { authorization } });

  await phone.goOnline();
  await expect(getButton(phone.page, 'Continue with Google')).toBeVisible();
  expect(await listUpdates(scene)).toEqual([]);

  await phone.signIn(scene.supplier.email);
  await expect.poll(() => listUpdates(scene)).toMatchObject([SENT_UPDATE]);
});

test('a second account on the phone neither sees nor sends the queue', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const otherScene = await arrange.createAcceptedJob();
  const phone = await openPhone(scene.supplier);
  const { page } = phone;
  await queuePhotosOffline(phone, browser);
  await leaveSection(page);
  await signOut(page);
  const postedPaths = [];
  page.on('request', (request) => request.method() === 'POST' && postedPaths.push(new URL(request.url()).pathname));

  await phone.goOnline();
  await phone.signIn(otherScene.supplier.email);
  await expect(getJobCard(page)).not.toContainText('pending');
  await openSection(page, 'Updates');
  await postUpdate(page, 'From the second account.');
  await expect.poll(() => listUpdates(otherScene)).toHaveLength(1);
  await expect(page.getByText(NOTE)).toHaveCount(0);
  expect(postedPaths.filter((path) => !path.startsWith('/auth/'))).toEqual([`/jobs/${otherScene.job.id}/updates`]);

  await leaveSection(page);
  await signOut(page);
  await phone.signIn(scene.supplier.email);
  await expect.poll(() => listUpdates(scene)).toMatchObject([SENT_UPDATE]);
});

test('signing out with a queued item warns first', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const phone = await openPhone(scene.supplier);
  await queuePhotosOffline(phone, browser);
  await leaveSection(phone.page);

  await openTab(phone.page, 'Profile');
  await getButton(phone.page, 'Sign out').click();

  await expect(phone.page.getByRole('dialog')).toContainText('1 item');
});

test('items of a cancelled job stay visible as Failed while another job’s go through', async ({
  arrange,
  openPhone,
  browser,
}) => {
  const scene = await createSilentScene(arrange);
  const { admin, supplier } = scene;
  const building = await arrange.createBuilding(admin, { name: 'Casa Navigli' });
  const otherScene = await arrange.createAcceptedJob({ admin, supplier, building });
  const phone = await openPhone(supplier);
  const { page } = phone;
  await queuePhotosOffline(phone, browser);
  await leaveSection(page);
  await openSection(page, 'Work report');
  await addLine(page, 'material', COPPER_ELBOWS);
  await leaveSection(page);
  await openSection(page, 'Updates', 'Casa Navigli');
  await postUpdate(page, 'The boiler runs again.');
  await leaveSection(page);
  await admin.api.post(`/jobs/${scene.job.id}/cancel`);

  await phone.goOnline();

  await expect.poll(() => listUpdates(otherScene)).toMatchObject([{ note: 'The boiler runs again.' }]);
  await expect(getJobCard(page)).toContainText('2 failed');
  await openSection(page, 'Updates');
  await expect(getVisibleText(page, /^Failed$/)).toBeVisible();
  await expect(getVisibleText(page, 'This job was cancelled by the administrator.')).toBeVisible();
  await expect(getVisibleText(page, NOTE)).toBeVisible();
  await expectLoadedPhotos(page, 2);
});

test('an update whose response is lost is posted once', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Updates');
  let postCount = 0;
  await page.route('**/updates', async (route) => {
    if (route.request().method() === 'POST' && ++postCount === 1) {
      await route.fetch();
      return route.abort();
    }
    return route.fallback();
  });

  await postUpdate(page, NOTE);

  await expect.poll(() => postCount).toBe(2);
  await expect(getVisibleText(page, /^Pending$/)).toBeHidden();
  await expect(getVisibleText(page, NOTE)).toHaveCount(1);
  expect(await listUpdates(scene)).toHaveLength(1);
});

test('accepting a job makes its updates and report open offline', async ({ arrange, openPhone }) => {
  const scene = await arrange.createOfferedJob();
  const phone = await openPhone(scene.supplier);
  const { page } = phone;
  await getButton(page, 'View offer').click();
  await getButton(page, 'Accept job').click();
  await waitUntilCached(page, `["updates","${scene.job.id}"]`);
  await waitUntilCached(page, `["report","${scene.job.id}"]`);

  await phone.goOffline();
  await phone.restart();

  await openSection(page, 'Updates');
  await expect(getHeading(page, 'No updates')).toBeVisible();
  await leaveSection(page);
  await openSection(page, 'Work report');
  await expect(getHeading(page, 'No hours or materials')).toBeVisible();
});
