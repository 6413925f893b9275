import * as v from 'valibot';
import { planIn, storeGiven } from '../../support/storeChecks';

const LOOK = {
  key: 'look',
  schema: v.object({ theme: v.picklist(['system', 'dark']) }),
  initial: { theme: 'system' },
};

const openLook = (store) => store.openRecord(LOOK).then(() => store.record(LOOK));

test('a record saves each change', async () => {
  const store = await storeGiven('');
  (await openLook(store)).setState({ theme: 'dark' });
  const restarted = await store.restart();
  expect((await openLook(restarted)).getState()).toEqual({ theme: 'dark' });
});

test.each([null, '{"theme":', '{"theme":"sepia"}', 'null'])(
  'a stored %j gives the initial value',
  async (text) => {
    const store = await storeGiven('');
    store.keyValues.contents.set('sprigline/look', text);
    expect((await openLook(store)).getState()).toEqual(LOOK.initial);
  },
);

test.each(['getItem', 'setItem'])('a failing %s is reported and costs no task', async (call) => {
  const store = await storeGiven('A\n  B');
  jest.spyOn(store.keyValues, call).mockRejectedValue(new Error('Unavailable'));
  store.setCollapsed(['A'], true);
  const restarted = await store.restart();
  expect([...store.notices, ...restarted.notices]).toEqual(['settingFailed']);
  expect(planIn(restarted)).toBe('A\n  B');
});
