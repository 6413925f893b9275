import { fireEvent, screen } from '@testing-library/react-native';
import { failAt } from '../support/storeChecks';
import { press, rowButton, startInList, wait } from './phone';

const type = (testId, text) => fireEvent.changeText(screen.getByTestId(testId), text);

async function closeSheet() {
  await press(screen.getByLabelText('Close'));
  await wait(500);
}

test('sheet text is saved when typing pauses, and one visit’s typing is one Undo', async () => {
  const phone = await startInList('A');
  await press(rowButton('A'));
  for (const text of ['Ab', 'Abc']) {
    type('sheet-title', text);
    await wait(700);
    expect(phone.savedPlan()).toEqual([text]);
  }
  await closeSheet();
  await press('list-menu');
  await press('menu-undo');
  await wait(500);
  expect(phone.savedPlan()).toEqual(['A']);
});

test('a title’s last keystroke is kept when Return overtakes it', async () => {
  const phone = await startInList('A');
  await press(rowButton('A'));
  type('sheet-title', 'Teh');
  fireEvent(screen.getByTestId('sheet-title'), 'submitEditing', { nativeEvent: { text: 'The' } });
  await closeSheet();
  expect(phone.savedPlan()).toEqual(['The']);
});

test('notes that a failed save loses are back in the sheet, and are saved once there is room', async () => {
  const phone = await startInList('A');
  failAt(phone.files, 'write');
  await press(rowButton('A'));
  type('sheet-notes', 'Gate code 4711');
  await wait(700);
  expect(screen.getByTestId('sheet-notes')).toHaveDisplayValue('Gate code 4711');
  await closeSheet();
  await press(rowButton('A'));
  expect(screen.getByTestId('sheet-notes')).toHaveDisplayValue('Gate code 4711');
  failAt(phone.files, 'write', 0);
  await closeSheet();
  expect(screen.getByText('Gate code 4711')).toBeOnTheScreen();
});

test('a title that is emptied keeps the one it had, whatever a pause on the way saved', async () => {
  const phone = await startInList('Water');
  await press(rowButton('Water'));
  type('sheet-title', 'W');
  await wait(700);
  type('sheet-title', '');
  await closeSheet();
  expect(phone.savedPlan()).toEqual(['Water']);
});
