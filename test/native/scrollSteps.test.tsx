import { render, screen } from '@testing-library/react-native';
import { SteppedScrollView } from '../../src/components/layout/SteppedScrollView';
import { wait } from './phone';

async function scrollThrough(offsets) {
  const heard = { list: [], screen: [] };
  render(
    <SteppedScrollView
      testID="scroller"
      onScroll={({ nativeEvent }) => heard.list.push(nativeEvent.contentOffset.y)}
      onOffset={(offset) => heard.screen.push(offset)}
    />,
  );
  for (const y of offsets) {
    const event = { nativeEvent: { contentOffset: { y } } };
    screen.getByTestId('scroller').props.onScroll(event);
    // React Native empties an event once it has been handled.
    event.nativeEvent = null;
    await wait(16);
  }
  await wait(100);
  return heard;
}

test('the list hears where a slow scroll starts, each step, and where it ends', async () => {
  const offsets = [10, 40, 70, 100, 130, 160, 170];
  expect(await scrollThrough(offsets)).toEqual({ list: [10, 130, 170], screen: offsets });
});

test('it hears every frame of a fling, in either direction', async () => {
  expect((await scrollThrough([100, 300, 500, 400])).list).toEqual([100, 300, 500, 400, 400]);
});
