import { act, screen } from '@testing-library/react-native';
import { noAds } from '../../dev/noAds';
import { NOW } from '../support/plans';
import { checkbox, press, rowButton, startInList, startPhone, wait } from './phone';

const MINUTE = 60_000;
const fromNow = (ms) => new Date(NOW.getTime() + ms).toISOString();
const due = (fields) => ({
  stored: { ads: { adFreeUntil: null, topLevelCompletions: 3, lastInterstitialAt: null, ...fields } },
});
const adState = (phone) => JSON.parse(phone.keyValues.contents.get('sprigline/ads'));

async function tick(...titles) {
  for (const title of titles) await press(checkbox(title));
}

/** Makes the mock's next call wait until the returned function answers it. */
function stall(mock) {
  let answer;
  mock.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return (result) => act(async () => answer(result));
}

test('acceptance 11: no interstitial follows five top-level completions in an ad-free period', async () => {
  const phone = await startPhone('A\nB\nC\nD\nE');
  await press('open-settings');
  await press('watch-video');
  expect(screen.getByText('24 h 0 min left')).toBeOnTheScreen();
  await press('back');
  await press('list-card');
  await tick('A', 'B', 'C', 'D', 'E');
  expect(adState(phone)).toMatchObject({ topLevelCompletions: 5, adFreeUntil: fromNow(24 * 60 * MINUTE) });
  expect(phone.ads.showInterstitial).not.toHaveBeenCalled();
});

test('acceptance 11: a sub-task never brings one, in the tree, under Focus or in Today', async () => {
  const phone = await startInList('A\n  B\n  C\n  D', {
    ...due({ topLevelCompletions: 9 }),
    fields: { D: { dueDate: '2026-03-03' } },
  });
  await tick('B');
  await press(rowButton('A'));
  await press('task-focus');
  await tick('C');
  await press('back');
  await press('back');
  await press('open-today');
  await tick('D');
  expect(phone.ads.loadInterstitial).not.toHaveBeenCalled();
});

test.each([
  ['the 3rd completion', { topLevelCompletions: 2 }, 0],
  ['the 4th completion', {}, 1],
  ['just under 10 minutes since the last', { lastInterstitialAt: fromNow(1 - 10 * MINUTE) }, 0],
  ['10 minutes since the last', { lastInterstitialAt: fromNow(-10 * MINUTE) }, 1],
  ['the last moment of an ad-free period', { adFreeUntil: fromNow(1) }, 0],
  ['the end of an ad-free period', { adFreeUntil: fromNow(0) }, 1],
])('interstitials at %s', async (_when, fields, count) => {
  const phone = await startInList('A', due(fields));
  await tick('A');
  expect(phone.ads.showInterstitial).toHaveBeenCalledTimes(count);
});

test('an undone completion is taken off the count, which resets only once an ad is shown', async () => {
  const phone = await startInList('A\n  B', due());
  phone.ads.showInterstitial.mockRejectedValueOnce(new Error('Offline'));
  await tick('A');
  expect(adState(phone).topLevelCompletions).toBe(4);
  await press('undo');
  expect(adState(phone).topLevelCompletions).toBe(3);
  await tick('A');
  expect(adState(phone)).toMatchObject({ topLevelCompletions: 0, lastInterstitialAt: fromNow(0) });
});

test('the five seconds of Undo run after the ad closes', async () => {
  const phone = await startInList('A\n  B', due());
  const close = stall(phone.ads.showInterstitial);
  await tick('A');
  await wait(30_000);
  await close('shown');
  await wait(4999);
  await press('undo');
  expect(checkbox('A')).not.toBeChecked();
});

test('an ad that loads only after the next tick is skipped', async () => {
  const phone = await startInList('A\nB\n  C', due());
  const load = stall(phone.ads.loadInterstitial);
  await tick('A', 'C');
  await load('ready');
  expect(phone.ads.showInterstitial).not.toHaveBeenCalled();
});

const NO_VIDEO = 'No video is available';

test('with no video to show, the row says so before it is tapped, and grants nothing', async () => {
  const phone = await startPhone('', { ...due(), ads: noAds });
  await press('open-settings');
  expect(screen.getByText(NO_VIDEO)).toBeOnTheScreen();
  await press('watch-video');
  expect(screen.getByText(NO_VIDEO)).toBeOnTheScreen();
  expect(adState(phone).adFreeUntil).toBeNull();
});

test.each([
  ['is closed early', async () => 'shown', 'The video wasn’t finished, so nothing changed'],
  ['fails to play', () => Promise.reject(new Error('Offline')), NO_VIDEO],
])('a video that %s grants nothing', async (_how, showRewarded, note) => {
  const phone = await startPhone('', due());
  phone.ads.showRewarded.mockImplementation(showRewarded);
  await press('open-settings');
  await press('watch-video');
  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(adState(phone).adFreeUntil).toBeNull();
});

test('the ad-free time counts down, and gives way to the offer', async () => {
  await startPhone('', due({ adFreeUntil: fromNow(2 * MINUTE) }));
  await press('open-settings');
  for (const caption of ['0 h 2 min left', '0 h 1 min left', 'Every feature is free either way']) {
    expect(screen.getByText(caption)).toBeOnTheScreen();
    await wait(MINUTE);
  }
});
