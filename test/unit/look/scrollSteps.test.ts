import { createScrollSteps } from '../../../src/components/layout/scrollSteps';

jest.useFakeTimers();

function scrollThrough(offsets) {
  const steps = createScrollSteps();
  const heard = [];
  for (const y of offsets) {
    const event = { nativeEvent: { contentOffset: { y } } };
    steps.follow(event, ({ nativeEvent }) => heard.push(nativeEvent.contentOffset.y));
    // React Native empties an event once it has been handled.
    event.nativeEvent = null;
    jest.advanceTimersByTime(16);
  }
  return { steps, heard };
}

test('the list hears where a slow scroll starts, each step, and where it ends', () => {
  const { heard } = scrollThrough([10, 40, 70, 100, 130, 160, 170]);
  jest.runAllTimers();
  expect(heard).toEqual([10, 130, 170]);
});

test('it hears every frame of a fling, in either direction', () => {
  expect(scrollThrough([100, 300, 500, 400]).heard).toEqual([100, 300, 500, 400]);
});

test('it can catch up between steps, and hears that only once', () => {
  const { steps, heard } = scrollThrough([10, 40, 70]);
  steps.catchUp();
  expect(heard).toEqual([10, 70]);
  jest.runAllTimers();
  expect(heard).toEqual([10, 70]);
});
