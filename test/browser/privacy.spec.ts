import { expect, sampleRecords, test } from './support/app';
import { visitEveryScreen } from './support/everyScreen';

/** Gathers every request that is not a plain fetch of one of the app's own files. */
function watchRequests(page, baseURL) {
  const ownFile = new RegExp(`^${baseURL}/((_expo|assets)/[^?]*|favicon\\.ico|metadata\\.json)?$`);
  const others = [];
  page.on('websocket', (socket) => others.push(socket.url()));
  page.on('request', (request) => {
    if (request.method() !== 'GET' || !ownFile.test(request.url())) others.push(request.url());
  });
  return others;
}

test('acceptance 1: a fresh install shows the empty state, and sends nothing', async ({
  app,
  page,
  baseURL,
}) => {
  const sent = watchRequests(page, baseURL);
  await app.start();
  await expect(app.button('Create your first list')).toBeVisible();
  await expect(app.id('list-card')).toHaveCount(0);
  expect(sent).toEqual([]);
});

test('every screen works offline, and no request can carry task text', async ({ app, page, baseURL }) => {
  test.slow();
  const sent = watchRequests(page, baseURL);
  await app.start({ records: sampleRecords() });
  await visitEveryScreen(app, () => page.context().setOffline(true));
  await expect.poll(async () => (await app.saved()).lists.length).toBe(10);
  expect(sent).toEqual([]);
});
