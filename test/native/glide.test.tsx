import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../src/components';
import { numbered } from '../support/plans';
import { press, startInList, wait } from './phone';

const cells = () =>
  screen
    .UNSAFE_getAllByType(AnimatedView)
    .map(({ props }) => ({ ...props, ...StyleSheet.flatten(props.style) }));
const glides = () =>
  cells().flatMap(({ zIndex, animationName }) => (zIndex && animationName?.from.transform) || []);

test('after a fold, rows glide only as far as they moved, and no cell has a layout transition', async () => {
  await startInList(`A\n  B\n  C\n${numbered(60)}`);
  await wait(100);
  await press('task-collapse');
  expect(new Set(glides().map(({ translateY }) => translateY))).toEqual(new Set([96]));
  expect(cells().filter(({ layout }) => layout)).toEqual([]);
  await wait(500);
  expect(glides()).toEqual([]);
});
