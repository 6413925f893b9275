import { glideUnlessRecycled } from '../../src/features/outline/components/glide';

test.each([
  ['glides to a place nearby', 148, 100],
  ['starts where it ends when scrolling has handed it to a row a screen away', 1300, 1300],
])('a cell %s', (_case, targetOriginY, start) => {
  const values = { currentOriginY: 100, targetOriginX: 0, targetOriginY, targetWidth: 390, targetHeight: 48 };
  expect(glideUnlessRecycled(values).initialValues.originY).toBe(start);
});
