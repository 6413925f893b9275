import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FILE_NAMES } from '../../src/storage';
import { HUES } from '../../src/theme';
import { recordsFrom } from '../support/plans';
import { storageWith } from '../support/testStore';
import { press, startPhone, wait } from './phone';

const savedLists = ({ files }) =>
  JSON.parse(files.contents.get(FILE_NAMES.main)).lists.sort((a, b) => a.position - b.position);
const savedNames = (phone) => savedLists(phone).map((list) => list.name);
const nameField = () => screen.getByTestId('list-name-input');
const pressReturn = (text) => act(() => nameField().props.onSubmitEditing({ nativeEvent: { text } }));
const rose = () => screen.getByRole('radio', { name: 'Rose' });

test('Return makes one list, with a last keystroke that has not rendered', async () => {
  const phone = await startPhone('');
  await press('new-list');
  fireEvent.changeText(nameField(), 'Gardem');
  pressReturn('Garden');
  pressReturn('Garden');
  await wait(1000);
  expect(savedNames(phone)).toEqual(['Home', 'Garden']);
  await press('back');
  await press('new-list');
  expect(nameField()).toHaveDisplayValue('');
});

test('a new list that could not be saved is back in its sheet, with its colour', async () => {
  const phone = await startPhone('');
  phone.files.onStep = async (step) => {
    if (step === 'write') throw new Error('The disk is full');
  };
  await press('new-list');
  fireEvent.changeText(nameField(), 'Garden');
  await press(rose());
  await press('list-save');
  await wait(1000);
  await press('new-list');
  expect(nameField()).toHaveDisplayValue('Garden');
  expect(rose()).toBeChecked();
});

test('a colour picked straight after typing keeps both, and Done takes it', async () => {
  const phone = await startPhone('');
  await press('list-options');
  fireEvent.changeText(nameField(), 'Flat');
  await press(rose());
  expect(screen.getByTestId('list-save')).toHaveStyle({ backgroundColor: HUES.rose.light });
  pressReturn('Flat 2');
  await wait(1000);
  expect(savedLists(phone)).toMatchObject([{ name: 'Flat 2', color: HUES.rose.dark }]);
});

test('Return on a name that its last keystroke made too long leaves the sheet open, with the reason', async () => {
  await startPhone('');
  await press('list-options');
  pressReturn('x'.repeat(61));
  await wait(1000);
  expect(screen.getByText(/The limit is 60 characters/)).toBeOnTheScreen();
  expect(nameField()).toHaveDisplayValue('x'.repeat(61));
});

describe('a held card', () => {
  // Under Jest a cell is 195 wide and 48 tall.
  const from = { x: 60, y: 15 };

  async function holdFirstCard(dx, dy, ending = State.END) {
    const phone = await startPhone('', storageWith(recordsFrom({ A: '', B: '', C: '', D: '' })));
    const to = { x: from.x + dx, y: from.y + dy };
    await act(async () =>
      fireGestureHandler(getByGestureTestId('drag-card'), [
        { state: State.BEGAN, ...from },
        { state: State.ACTIVE, ...from },
        to,
        { state: ending, ...to },
      ]),
    );
    await wait(500);
    return savedNames(phone).join('');
  }

  test.each([
    ['across', 195, 0, 'BACD'],
    ['down', 0, 48, 'BCAD'],
    ['past the end', 300, 500, 'BCDA'],
    ['above the start', -50, -300, 'ABCD'],
  ])('goes %s', async (_way, dx, dy, order) => {
    expect(await holdFirstCard(dx, dy)).toBe(order);
    expect(screen.queryByTestId('quick-add-input')).toBeNull();
  });

  test('stays when the system takes the touch away', async () => {
    expect(await holdFirstCard(195, 0, State.CANCELLED)).toBe('ABCD');
  });

  test('opens if the finger has not moved', async () => {
    await holdFirstCard(3, 2);
    expect(screen.getByTestId('quick-add-input')).toBeOnTheScreen();
  });
});
