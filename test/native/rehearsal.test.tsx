import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { Rehearsal } from '../../src/startup/Rehearsal';
import { startPhone, wait } from './phone';

function Scene({ name, onRender, onMount }) {
  onRender(name);
  useLayoutEffect(onMount);
  return <Text>{name}</Text>;
}

async function rehearse(onRender) {
  const onMount = jest.fn();
  const scenes = ['first', 'second'].map((name) => <Scene key={name} {...{ name, onRender, onMount }} />);
  render(<Rehearsal scenes={scenes} />);
  expect(onRender).not.toHaveBeenCalled();
  await wait(200);
  expect([onMount.mock.calls, screen.toJSON()]).toEqual([[], null]);
}

afterEach(() => jest.restoreAllMocks());

test('scenes render in turn after the first frame, and none is mounted', async () => {
  const onRender = jest.fn();
  await rehearse(onRender);
  expect(onRender.mock.calls).toEqual([['first'], ['second']]);
});

test('a scene that fails stops neither the app nor the next scene', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onRender = jest.fn((name) => {
    if (name === 'first') throw new Error('A fault in a screen that nobody has opened');
  });
  await rehearse(onRender);
  expect(onRender).toHaveBeenLastCalledWith('second');
});

test('the work after a launch raises no error, shows nothing and writes nothing', async () => {
  const errors = jest.spyOn(console, 'error');
  const { files, keyValues } = await startPhone('A\n  B', { fields: { A: { dueDate: '2026-03-03' } } });
  const stored = () => [...files.contents, ...keyValues.contents];
  const before = stored();
  await wait(2000);
  expect([errors.mock.calls, stored()]).toEqual([[], before]);
  expect(
    screen.queryAllByTestId(/task-row|sheet-title|search-input/, { includeHiddenElements: true }),
  ).toEqual([]);
});
