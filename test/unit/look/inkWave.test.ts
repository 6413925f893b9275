import { waveBetween } from '../../../src/components/tree/inkWave';

const TIMING = { delay: 45, duration: 45 };
const look = (id, done, more = {}) => ({
  task: { id, done },
  doneChildren: 0,
  strokes: 1,
  inked: 0,
  ...more,
});
const between = (last, next) => waveBetween(last, next, () => TIMING);

test('a tick starts a wave from how the row looked', () => {
  expect(between(look('A', false, { doneChildren: 1 }), look('A', true))).toEqual({
    ...TIMING,
    from: { done: false, doneChildren: 1, inked: 0 },
  });
});

test('a new or recycled row has none', () => {
  expect(between(undefined, look('A', true))).toBeUndefined();
  expect(between(look('A', false, { wave: TIMING }), look('B', true))).toBeUndefined();
});

test('ink reaching a stroke starts one, but unfolding a branch that is already inked does not', () => {
  const folded = look('A', true, { inked: 1 });
  expect(between(look('A', true), folded)).toMatchObject(TIMING);
  expect(between(folded, look('A', true, { strokes: 3, inked: 3 }))).toBeUndefined();
});

test('a wave runs on through a change that inks nothing', () => {
  expect(between(look('A', true, { wave: TIMING }), look('A', true, { doneChildren: 2 }))).toBe(TIMING);
});
