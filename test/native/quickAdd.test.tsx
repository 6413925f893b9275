import { useQuickAdd } from '@/features/quick-add/useQuickAdd';
import { StoreProvider } from '@/state';
import { act, renderHook } from '@testing-library/react-native';
import { NOW, recordsFrom } from '../support/plans';
import { startStore, storageWith } from '../support/testStore';

const mockReads = jest.fn();
jest.mock('@/features/quick-add/grammar', () => {
  const grammar = jest.requireActual('@/features/quick-add/grammar');
  return new Proxy(grammar, {
    get: (_, name) => (name === '__esModule' ? true : (mockReads(name), grammar[name])),
  });
});

async function startBar() {
  jest.useFakeTimers({ now: NOW });
  mockReads.mockClear();
  const store = await startStore(storageWith(recordsFrom({ Home: '' })));
  const [listId] = store.getState().tree.lists.keys();
  const { result } = renderHook(() => useQuickAdd({ listId, parentId: null, beforeId: null }), {
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
  return {
    store,
    bar: () => result.current,
    tasks: () => Array.from(store.getState().tree.tasks.values(), ({ task }) => task),
    add: (text) =>
      act(() => {
        result.current.type(text);
        result.current.submit();
      }),
    async failSave() {
      store.files.onStep = async (step) => {
        if (step === 'write') throw new Error('Full');
      };
      await act(store.flush);
    },
  };
}

test('an empty bar asks nothing of the grammar', async () => {
  const { bar } = await startBar();
  expect(mockReads).not.toHaveBeenCalled();
  act(() => bar().type('C'));
  expect(mockReads).toHaveBeenCalledWith('readQuickAdd');
});

test('Return saves the last keystroke before it has rendered', async () => {
  const { add, bar, tasks } = await startBar();
  add('Call the bank tomorrow 3pm');
  expect(tasks()).toMatchObject([{ title: 'Call the bank', dueDate: '2026-03-04', dueTime: '15:00' }]);
  expect(bar().text).toBe('');
});

test.each([
  [0, '2026-03-03'],
  [1000, '2026-03-04'],
])('%i ms after the clock passes a typed time, the chips and the task both say %s', async (ms, dueDate) => {
  const { bar, tasks } = await startBar();
  act(() => bar().type('Call at 10:05'));
  jest.setSystemTime(new Date(2026, 2, 3, 10, 6));
  act(() => jest.advanceTimersByTime(ms));
  expect(bar().schedule.dueDate).toBe(dueDate);
  act(() => void bar().submit());
  expect(tasks()).toMatchObject([{ dueDate, dueTime: '10:05' }]);
});

test('lost adds come back in order, with the choices made on their chips', async () => {
  const { add, bar, failSave, tasks } = await startBar();
  act(() => bar().type('Call Sam friday'));
  act(() => bar().removeChip('date'));
  act(() => void bar().submit());
  add('Eggs tomorrow');
  await failSave();
  expect(tasks()).toEqual([]);
  expect(bar()).toMatchObject({ title: 'Call Sam friday', waiting: [{ text: 'Eggs tomorrow' }] });
  act(() => void bar().submit());
  expect(bar()).toMatchObject({ text: 'Eggs tomorrow', waiting: [] });
});

test('lost adds wait behind what has been typed since, even if that is deleted', async () => {
  const { add, bar, failSave } = await startBar();
  add('Milk');
  add('Eggs');
  act(() => bar().type('Bre'));
  await failSave();
  expect(bar()).toMatchObject({ text: 'Bre', waiting: [{ text: 'Milk' }, { text: 'Eggs' }] });
  act(() => bar().takeWaiting());
  expect(bar().text).toBe('Milk');
  act(() => bar().type(''));
  expect(bar()).toMatchObject({ text: '', waiting: [{ text: 'Eggs' }, { text: 'Bre' }] });
});
