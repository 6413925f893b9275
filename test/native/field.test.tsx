import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { systemLook } from '../../platform/systemLook';
import { Field, useCurrentToast } from '../../src/components';
import { copyAsText } from '../../src/features/paste';
import { ThemeProvider } from '../../src/theme';
import { numbered, recordsFrom } from '../support/plans';
import { startStore, storageWith } from '../support/testStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const input = () => screen.getByLabelText('Title');
const message = () => useCurrentToast.getState().current?.message;
const select = (start, end) =>
  fireEvent(input(), 'selectionChange', { nativeEvent: { selection: { start, end } } });

function Titled({ initial = '', ...props }) {
  const [value, setValue] = useState(initial);
  return (
    <ThemeProvider choice="dark" system={systemLook}>
      <Field label="Title" color="#2dd4bf" value={value} onChangeText={setValue} {...props} />
    </ThemeProvider>
  );
}

describe('a field', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('reports text that only Return brought, then submits it', () => {
    const calls = [];
    render(
      <Titled
        onChangeText={(text) => calls.push(`typed ${text}`)}
        onSubmit={(text) => calls.push(`sent ${text}`)}
      />,
    );
    fireEvent(input(), 'submitEditing', { nativeEvent: { text: 'Milk' } });
    expect(calls).toEqual(['typed Milk', 'sent Milk']);
  });

  test.each([
    ['before its text', [[0, 0]], 'Trip\nPackTea', 'Trip\nPack'],
    [
      'over a selection that Android collapsed first',
      [
        [0, 3],
        [3, 3],
      ],
      'Tea\nCake',
      'Tea\nCake',
    ],
  ])('hands over just what was pasted %s, and puts its own text back', (_, selections, whole, inserted) => {
    const intercept = jest.fn(() => true);
    render(<Titled initial="Tea" highlights={[]} intercept={intercept} />);
    for (const [start, end] of selections) select(start, end);
    fireEvent.changeText(input(), whole);
    expect(intercept.mock.calls).toEqual([[inserted, whole]]);
    expect(input().props.value).toBe('Tea');
    act(() => jest.runOnlyPendingTimers());
    expect(input()).toHaveTextContent('Tea');
  });

  test('takes a typed tab as a key', () => {
    const onTab = jest.fn();
    render(<Titled initial="Tea" onTab={onTab} />);
    fireEvent.changeText(input(), 'Tea\t');
    expect([onTab.mock.calls, input().props.value]).toEqual([[[false]], 'Tea']);
  });

  test('refuses a paste that the phone cut short', () => {
    render(<Titled initial="Tea" />);
    fireEvent.changeText(input(), 'x'.repeat(input().props.maxLength));
    expect(input().props.value).toBe('Tea');
    expect(message()).toContain('far too long');
  });
});

describe('Copy as text', () => {
  async function copy(plan, parentId, fields = {}) {
    const store = await startStore(storageWith(recordsFrom({ Home: plan }, fields)));
    await copyAsText(store, { listId: 'Home', parentId });
  }

  test('copies a branch with its head, and says what was left out', async () => {
    await copy('A\n  B\n    C\nD', 'B', {
      C: { dueDate: '2026-03-04', repeat: { freq: 'daily', interval: 1 } },
    });
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('- [ ] B\n  - [ ] C @due(2026-03-04)');
    expect(message()).toBe('Copied 2 tasks as text. Repeats were left out.');
  });

  test('points to Export past the paste limit', async () => {
    await copy(numbered(2001), null);
    expect(message()).toMatch(/2,000 lines.*Export/);
  });

  test('says so when the clipboard refuses', async () => {
    Clipboard.setStringAsync.mockRejectedValueOnce(new Error('Too large'));
    await copy('A', null);
    expect(message()).toContain('could not be put on the clipboard');
  });
});
